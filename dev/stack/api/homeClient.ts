import type {
  Device,
  DeviceType,
  HistoryItem,
  HomeSnapshot,
  PriceArea,
} from '../../../src/api/schema';
import { waitUntil } from '../time';
import type { Session } from './accounts';
import { readBody, type ApiClient } from './apiClient';

interface DeviceInput {
  externalId: string;
  type: DeviceType;
  name: string;
  /** The room is created if the home has none of that name. */
  room?: string;
}

/** A home as its admin reaches it through the public API. */
export class HomeClient {
  readonly api: ApiClient;
  /** The `params` option of any `/homes/{id}` request. */
  readonly params: { path: { id: string } };

  constructor(
    readonly admin: Session,
    readonly id: string,
  ) {
    this.api = admin.api;
    this.params = { path: { id } };
  }

  getSnapshot(): Promise<HomeSnapshot> {
    return readBody(this.api.GET('/homes/{id}', { params: this.params }));
  }

  async waitUntilHubOnline(): Promise<void> {
    const { api, params } = this;
    await waitUntil(`the hub of home ${this.id} is online`, async () => {
      // Stored presence can be stale; this request makes a round trip to the hub.
      const { response } = await api.GET('/homes/{id}/device-candidates', { params });
      return response.ok && (await this.getSnapshot()).status.isDeviceNetworkOnline;
    });
  }

  /** Returns the newest page. */
  async listHistory(): Promise<HistoryItem[]> {
    return (await readBody(this.api.GET('/homes/{id}/history', { params: this.params }))).items;
  }

  /** Adds a device as soon as the hub offers it as a candidate. */
  async addDevice({ room, ...device }: DeviceInput): Promise<Device> {
    const { api, params } = this;
    await waitUntil(`${device.externalId} is a device candidate`, async () => {
      const { data } = await api.GET('/homes/{id}/device-candidates', { params });
      return data?.items.some(({ externalId }) => externalId === device.externalId);
    });
    const roomId = room && (await this.ensureRoom(room));
    return readBody(api.POST('/homes/{id}/devices', { params, body: { ...device, roomId } }));
  }

  async addMember(member: Session): Promise<void> {
    const { api, params } = this;
    const body = { email: member.user.email };
    const { id } = await readBody(api.POST('/homes/{id}/members', { params, body }));
    await readBody(
      member.api.POST('/invitations/{invitationId}/accept', {
        params: { path: { invitationId: id } },
      }),
    );
  }

  async addContact(body: { name: string; phone: string }): Promise<void> {
    await readBody(this.api.POST('/homes/{id}/contacts', { params: this.params, body }));
  }

  async joinAssociation(joinCode: string, unitName: string): Promise<void> {
    const body = { joinCode, unitName };
    await readBody(this.api.PUT('/homes/{id}/association', { params: this.params, body }));
  }

  /** Returns the id of the room called `name`, creating it if needed. */
  async ensureRoom(name: string): Promise<string> {
    const { api, params } = this;
    const room =
      (await this.getSnapshot()).rooms.find((candidate) => candidate.name === name) ??
      (await readBody(api.POST('/homes/{id}/rooms', { params, body: { name } })));
    return room.id;
  }
}

export async function claimHub(
  admin: Session,
  body: { serial: string; name: string; address: string; priceArea: PriceArea },
): Promise<HomeClient> {
  // A hub that has just started may not have connected yet.
  const home = await waitUntil(`hub ${body.serial} is online`, async () => {
    const request = admin.api.POST('/homes', { body });
    return (await request).error?.code !== 'hubNotReachable' && readBody(request);
  });
  return new HomeClient(admin, home.id);
}
