import { View } from 'react-native';
import { Card, CardList, CardRow, TextButton } from '@/components';
import { synchronizeClock } from '@/utils/serverClock';
import type { StackStatus } from '../stack/control/types';
import { useControlMutation } from './controlQueries';
import { ControlSwitch } from './ControlSwitch';
import { formatStackTime } from './formatStackTime';

const CLOCK_STEPS_MINUTES = { '+1 min': 1, '+10 min': 10, '+1 h': 60, '+1 day': 24 * 60 };

function ClockCard({ time }: { time: string }) {
  const { sendRequest, isPending } = useControlMutation((status: StackStatus) =>
    synchronizeClock(status.time),
  );

  function advanceClock(minutes: number) {
    sendRequest({ method: 'POST', path: '/clock/advance', body: { durationMs: minutes * 60_000 } });
  }

  return (
    <Card>
      <CardRow
        title={formatStackTime(time)}
        subtitle="The clock of the server and every hub. Only a reset of the dev data turns it back."
        isFlush
      />
      <View className="flex-row flex-wrap justify-between gap-x-2">
        {Object.entries(CLOCK_STEPS_MINUTES).map(([label, minutes]) => (
          <TextButton
            key={label}
            label={label}
            isDisabled={isPending}
            onPress={() => advanceClock(minutes)}
          />
        ))}
      </View>
    </Card>
  );
}

export function SystemSection({ status }: { status: StackStatus }) {
  return (
    <>
      <ClockCard time={status.time} />
      <CardList>
        <ControlSwitch
          title="Server running"
          value={status.isServerRunning}
          method="PUT"
          path="/server"
          field="isRunning"
        />
        <ControlSwitch
          title="Price source reachable"
          subtitle="Invented sample prices. Fetched days stay, so advance the clock to run out."
          value={status.isPriceSourceReachable}
          method="PUT"
          path="/price-source"
          field="isReachable"
        />
      </CardList>
    </>
  );
}
