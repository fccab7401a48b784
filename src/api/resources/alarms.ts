import type { RequestBody } from '../client';
import { useHomeMutation, useHomeQuery } from '../hooks';

export function useAlarmDetail(alarmId: string) {
  return useHomeQuery(['deliveries', alarmId], (api, id) =>
    api.GET('/homes/{id}/alarms/{alarmId}', { params: { path: { id, alarmId } } }),
  );
}

export function useSilenceAlarm() {
  return useHomeMutation(
    ['snapshot', 'deliveries', 'history'],
    (api, id, { alarmId, ...body }: { alarmId: string } & RequestBody<'silenceAlarm'>) =>
      api.POST('/homes/{id}/alarms/{alarmId}/silence', { params: { path: { id, alarmId } }, body }),
  );
}

export function useAcknowledgeAlarm() {
  return useHomeMutation(
    ['snapshot', 'deliveries', 'history'],
    (api, id, { alarmId, ...body }: { alarmId: string } & RequestBody<'acknowledgeAlarm'>) =>
      api.POST('/homes/{id}/alarms/{alarmId}/acknowledge', {
        params: { path: { id, alarmId } },
        body,
      }),
  );
}

export function useResolveAlarm() {
  return useHomeMutation(
    ['snapshot', 'deliveries', 'history'],
    (api, id, { alarmId, ...body }: { alarmId: string } & RequestBody<'resolveAlarm'>) =>
      api.POST('/homes/{id}/alarms/{alarmId}/resolve', { params: { path: { id, alarmId } }, body }),
  );
}

export function useSilenceBuildingAlarm() {
  return useHomeMutation(['snapshot'], (api, id, body: RequestBody<'silenceBuildingAlarm'>) =>
    api.POST('/homes/{id}/building-alarm/silence', { params: { path: { id } }, body }),
  );
}

export function useDismissWaterCheck() {
  return useHomeMutation(['snapshot'], (api, id) =>
    api.DELETE('/homes/{id}/water-check', { params: { path: { id } } }),
  );
}
