import type { RequestBody, RequestQuery } from '../client';
import { useHomeMutation, useHomeQuery } from '../hooks';

export function useEnergyRules() {
  return useHomeQuery(['energy', 'rules'], (api, id) =>
    api.GET('/homes/{id}/energy-rules', { params: { path: { id } } }),
  );
}

export function useCreateEnergyRule() {
  return useHomeMutation(['energy'], (api, id, body: RequestBody<'createEnergyRule'>) =>
    api.POST('/homes/{id}/energy-rules', { params: { path: { id } }, body }),
  );
}

export function useUpdateEnergyRule() {
  return useHomeMutation(
    ['energy'],
    (api, id, { ruleId, ...body }: { ruleId: string } & RequestBody<'updateEnergyRule'>) =>
      api.PATCH('/homes/{id}/energy-rules/{ruleId}', { params: { path: { id, ruleId } }, body }),
  );
}

export function useDeleteEnergyRule() {
  return useHomeMutation(['energy'], (api, id, ruleId: string) =>
    api.DELETE('/homes/{id}/energy-rules/{ruleId}', { params: { path: { id, ruleId } } }),
  );
}

export function useReorderEnergyRules() {
  return useHomeMutation(['energy'], (api, id, body: RequestBody<'reorderEnergyRules'>) =>
    api.PUT('/homes/{id}/energy-rule-order', { params: { path: { id } }, body }),
  );
}

export function useStartImmediateRun() {
  return useHomeMutation(['energy'], (api, id, ruleId: string) =>
    api.POST('/homes/{id}/energy-rules/{ruleId}/run-now', { params: { path: { id, ruleId } } }),
  );
}

export function useCancelImmediateRun() {
  return useHomeMutation(['energy'], (api, id, ruleId: string) =>
    api.DELETE('/homes/{id}/energy-rules/{ruleId}/run-now', { params: { path: { id, ruleId } } }),
  );
}

export function useEnergyPlan() {
  return useHomeQuery(['energy', 'plan'], (api, id) =>
    api.GET('/homes/{id}/energy-plan', { params: { path: { id } } }),
  );
}

export function usePowerLimit() {
  return useHomeQuery(['energy', 'powerLimit'], (api, id) =>
    api.GET('/homes/{id}/power-limit', { params: { path: { id } } }),
  );
}

export function useSetPowerLimit() {
  return useHomeMutation(['energy'], (api, id, body: RequestBody<'setPowerLimit'>) =>
    api.PUT('/homes/{id}/power-limit', { params: { path: { id } }, body }),
  );
}

export function useLivePower() {
  return useHomeQuery(['livePower'], (api, id) =>
    api.GET('/homes/{id}/live-power', { params: { path: { id } } }),
  );
}

export function useConsumption(query: RequestQuery<'getConsumption'>) {
  return useHomeQuery(['energy', 'consumption', query], (api, id) =>
    api.GET('/homes/{id}/consumption', { params: { path: { id }, query } }),
  );
}
