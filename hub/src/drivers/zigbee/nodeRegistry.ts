import { isDeepStrictEqual } from 'node:util';
import type { DeviceConfig } from '../../contract/schema.js';
import type { KeyValueStore } from '../../store/keyValueStore.js';
import type { DeviceAvailability } from '../deviceDriver.js';
import type { BoundDevice } from './boundDevice.js';
import type { DeviceDescriptor } from './deviceList.js';
import { ZigbeeNode } from './zigbeeNode.js';

const STORE_KEY = 'zigbee/descriptors';

export interface Binding {
  node: ZigbeeNode;
  device: BoundDevice;
}

/**
 * The known nodes and the configured devices bound to them. The descriptors of bound nodes are
 * stored, because after a restart the broker delivers queued reports before the device list.
 */
export class NodeRegistry {
  private readonly nodesByExternalId = new Map<string, ZigbeeNode>();
  private readonly nodesByName = new Map<string, ZigbeeNode>();
  private readonly bindingsByDeviceId = new Map<string, Binding>();
  private configs: readonly DeviceConfig[] = [];
  private storedDescriptors: DeviceDescriptor[];

  constructor(private readonly store: KeyValueStore) {
    this.storedDescriptors = store.readValue<DeviceDescriptor[]>(STORE_KEY) ?? [];
    this.setDescriptors(this.storedDescriptors);
  }

  findNode(externalId: string): ZigbeeNode | undefined {
    return this.nodesByExternalId.get(externalId);
  }

  findNodeByName(friendlyName: string): ZigbeeNode | undefined {
    return this.nodesByName.get(friendlyName);
  }

  findBinding(deviceId: string): Binding | undefined {
    return this.bindingsByDeviceId.get(deviceId);
  }

  listNodes(): ZigbeeNode[] {
    return [...this.nodesByExternalId.values()];
  }

  listBindings(): Binding[] {
    return [...this.bindingsByDeviceId.values()];
  }

  isConfigured(externalId: string): boolean {
    return this.configs.some((config) => config.externalId === externalId);
  }

  getAvailabilityByDeviceId(): Map<string, DeviceAvailability> {
    return new Map(this.configs.map((config) => [config.id, this.getAvailability(config)]));
  }

  setConfigs(configs: readonly DeviceConfig[]): void {
    this.configs = configs;
  }

  setDescriptors(descriptors: DeviceDescriptor[]): void {
    const unlistedNodes = new Set(this.listNodes());
    this.nodesByName.clear();
    for (const descriptor of descriptors) {
      const node = this.findNode(descriptor.externalId) ?? new ZigbeeNode(descriptor);
      node.setDescriptor(descriptor);
      if (node.availability === 'leftNetwork') node.availability = 'available';
      this.nodesByExternalId.set(descriptor.externalId, node);
      this.nodesByName.set(descriptor.friendlyName, node);
      unlistedNodes.delete(node);
    }
    for (const node of unlistedNodes) this.markAsLeft(node);
  }

  /** Applies the current configs to the current descriptors and returns the new bindings. */
  updateBindings(): Binding[] {
    this.bindingsByDeviceId.clear();
    const newBindings: Binding[] = [];
    for (const [externalId, node] of this.nodesByExternalId) {
      const configs = this.configs.filter((config) => config.externalId === externalId);
      for (const device of node.bindDevices(configs)) newBindings.push({ node, device });
      for (const device of node.devices) {
        this.bindingsByDeviceId.set(device.config.id, { node, device });
      }
    }
    this.storeDescriptors();
    return newBindings;
  }

  /** Its topic stays routed, in case the list is wrong, unless another device has taken its name. */
  private markAsLeft(node: ZigbeeNode): void {
    const { descriptor } = node;
    node.availability = 'leftNetwork';
    node.clearValues();
    if (this.nodesByName.has(descriptor.friendlyName)) {
      node.setDescriptor({ ...descriptor, friendlyName: descriptor.externalId });
    }
    this.nodesByName.set(node.descriptor.friendlyName, node);
  }

  private getAvailability(config: DeviceConfig): DeviceAvailability {
    const availability = this.findNode(config.externalId)?.availability ?? 'leftNetwork';
    // A device whose definition no longer fits its type produces no reports.
    return availability === 'available' && !this.findBinding(config.id)
      ? 'unavailable'
      : availability;
  }

  private storeDescriptors(): void {
    const descriptors = this.listNodes()
      .filter((node) => node.devices.length > 0)
      .map((node) => node.descriptor);
    if (isDeepStrictEqual(descriptors, this.storedDescriptors)) return;
    if (this.store.writeValue(STORE_KEY, descriptors)) this.storedDescriptors = descriptors;
  }
}
