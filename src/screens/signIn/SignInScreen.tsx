import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useNavigationTheme } from '@/navigation/useNavigationTheme';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

const SignInStack = createNativeStackNavigator<{ Email: undefined; Code: { email: string } }>();

export function SignInScreen() {
  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
      <SignInStack.Navigator screenOptions={{ headerShown: false, animation: 'fade' }}>
        <SignInStack.Screen name="Email">
          {({ navigation }) => (
            <EmailStep onCodeSent={(email) => navigation.navigate('Code', { email })} />
          )}
        </SignInStack.Screen>
        <SignInStack.Screen name="Code">
          {({ route, navigation }) => (
            <CodeStep email={route.params.email} onChangeEmail={navigation.goBack} />
          )}
        </SignInStack.Screen>
      </SignInStack.Navigator>
    </NavigationContainer>
  );
}
