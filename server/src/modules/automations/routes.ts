import { z } from 'zod';
import { createListSchema } from '../../contract/primitives.js';
import { defineRoute } from '../../http/defineRoute.js';
import { ActionResultsSchema } from '../commands/schemas.js';
import {
  ActionListSchema,
  AutomationFieldsSchema,
  AutomationInputSchema,
  AutomationSchema,
} from './schemas.js';

export const automationRoutes = {
  listAutomations: defineRoute({
    method: 'get',
    path: '/homes/{id}/automations',
    summary: 'List automations',
    access: 'member',
    response: createListSchema(AutomationSchema),
  }),
  createAutomation: defineRoute({
    method: 'post',
    path: '/homes/{id}/automations',
    summary: 'Add an automation',
    access: 'admin',
    body: AutomationInputSchema,
    response: AutomationSchema,
    status: 201,
  }),
  updateAutomation: defineRoute({
    method: 'patch',
    path: '/homes/{id}/automations/{automationId}',
    summary: 'Update or toggle an automation',
    access: 'admin',
    body: AutomationFieldsSchema.partial(),
    response: AutomationSchema,
  }),
  deleteAutomation: defineRoute({
    method: 'delete',
    path: '/homes/{id}/automations/{automationId}',
    summary: 'Delete an automation',
    access: 'admin',
  }),
  runActions: defineRoute({
    method: 'post',
    path: '/homes/{id}/automation-trials',
    summary: 'Run actions once without saving them',
    access: 'admin',
    body: z.object({ actions: ActionListSchema }),
    response: ActionResultsSchema,
  }),
  runGoodNight: defineRoute({
    method: 'post',
    path: '/homes/{id}/scenes/good-night',
    summary: 'Run every automation with the good night trigger',
    access: 'member',
    response: ActionResultsSchema,
  }),
};
