import type { HomeSnapshot, User } from '@/api/schema';
import type { ApiHandlers } from '@test/fakeApi';
import { buildProblem } from '@test/fixtures';
import type { ParseKeys } from 'i18next';

/** A translation key presses the control whose label starts with that text. */
export type Step =
  | ParseKeys
  | { pressText: string }
  | { openTab: 'energy' | 'climate' | 'devices' }
  | { fillField: ParseKeys; text: string }
  | { waitForText: ParseKeys };

/** One state of one screen, as its differences from the sample home. */
export interface Scene {
  snapshot?: Partial<HomeSnapshot>;
  user?: Partial<User>;
  api?: ApiHandlers;
  steps?: Step[];
  /** The skeletons are captured instead of awaited. */
  isLoading?: boolean;
  isSignedOut?: boolean;
  areNotificationsDenied?: boolean;
  /** The server becomes unreachable after the last step. */
  isOffline?: boolean;
}

/** By file name prefix. */
export type Scenes = Record<string, Scene>;

export const EMPTY_LIST = { items: [] };

function createPendingReply(): Promise<never> {
  return new Promise(() => {});
}

/** The loading, slow and error states of a screen that requests `operationIds`. */
export function createRequestScenes(
  name: string,
  operationIds: (keyof ApiHandlers)[],
  { steps = [], ...scene }: Scene,
): Scenes {
  const createHandlers = (reply: unknown): ApiHandlers => ({
    ...scene.api,
    ...Object.fromEntries(operationIds.map((id) => [id, reply])),
  });
  const loadingScene = {
    ...scene,
    steps,
    isLoading: true,
    api: createHandlers(createPendingReply),
  };
  return {
    [`${name}-loading`]: loadingScene,
    [`${name}-slow`]: { ...loadingScene, steps: [...steps, { waitForText: 'common.slowRequest' }] },
    [`${name}-error`]: {
      ...scene,
      steps: [...steps, { waitForText: 'common.retry' }],
      api: createHandlers(buildProblem('internalError')),
    },
  };
}

/** The normal, offline and read-only states of a screen. */
export function createAccessScenes(name: string, scene: Scene): Scenes {
  return {
    [name]: scene,
    [`${name}-offline`]: { ...scene, isOffline: true },
    [`${name}-member`]: { ...scene, snapshot: { ...scene.snapshot, role: 'member' } },
  };
}
