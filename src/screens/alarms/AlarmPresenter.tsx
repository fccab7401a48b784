export function AlarmPresenter() {
  return null;
}
