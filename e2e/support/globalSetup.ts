export { exportWebApp as default } from '../../dev/stack/webApp';
