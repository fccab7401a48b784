import type { DeviceConfig, DeviceType, DiscoveredDevice } from '../../contract/schema.js';
import type {
  DeviceAvailability,
  DeviceDriver,
  DriverCommand,
  DriverDependencies,
  DriverListener,
} from '../deviceDriver.js';
import { BridgeConnection, type ZigbeeConfig } from './bridgeConnection.js';
import { BridgeStartup } from './bridgeStartup.js';
import { DeviceConfigurator } from './deviceConfigurator.js';
import type { DeviceDescriptor } from './deviceList.js';
import type { Payload } from './features.js';
import { MessageRouter } from './messageRouter.js';
import { NodeRegistry, type Binding } from './nodeRegistry.js';
import { SirenController } from './sirenController.js';
import { StatePoller } from './statePoller.js';
import type { ZigbeeNode } from './zigbeeNode.js';

export class ZigbeeDriver implements DeviceDriver {
  private listener: DriverListener | undefined;
  private readonly registry: NodeRegistry;
  private readonly router: MessageRouter;
  private readonly bridge: BridgeConnection;
  private readonly startup: BridgeStartup;
  private readonly configurator: DeviceConfigurator;
  private readonly poller: StatePoller;
  private readonly sirens: SirenController;
  private reportedAvailability = new Map<string, DeviceAvailability>();

  constructor(dependencies: DriverDependencies<ZigbeeConfig>) {
    this.registry = new NodeRegistry(dependencies.store);
    this.router = new MessageRouter(this.registry, {
      onDeviceList: (descriptors) => this.handleDeviceList(descriptors),
      onState: (node, payload, isRetained) => this.handleState(node, payload, isRetained),
      onAvailability: (node, availability) => this.setAvailability(node, availability),
      onJoin: (node) => this.handleJoin(node),
      onAnnounce: (node) =>
        this.poller.refreshState(node.devices.map((device) => ({ node, device }))),
    });
    this.bridge = new BridgeConnection(dependencies, {
      onMessage: (message) => this.router.routeMessage(message),
      onOnlineChange: (isOnline) => this.handleNetworkChange(isOnline),
      onBridgeStart: () =>
        this.startup.handleStart(this.registry.listBindings().map(({ node }) => node)),
      onDisconnect: () => this.router.expectDeviceList(),
    });
    this.startup = new BridgeStartup(dependencies.clock, () =>
      this.prepareDevices(this.registry.listBindings()),
    );
    this.configurator = new DeviceConfigurator(dependencies, this.bridge);
    this.poller = new StatePoller(dependencies.clock, this.bridge);
    this.sirens = new SirenController(dependencies, (externalId, payload) => {
      const node = this.registry.findNode(externalId);
      return node !== undefined && this.publishSet(node, payload);
    });
  }

  startDriver(listener: DriverListener): void {
    this.listener = listener;
    this.bridge.openSession();
    this.poller.scheduleLivenessReads(() => this.registry.listBindings());
  }

  async stopDriver(): Promise<void> {
    // The listener stays until the session is closed: an acknowledged report is never redelivered.
    await this.bridge.closeSession();
    this.listener = undefined;
    this.startup.cancelTimers();
    this.configurator.cancelTimers();
    this.poller.cancelTimers();
    this.sirens.cancelTimers();
  }

  isNetworkOnline(): boolean {
    return this.bridge.isOnline();
  }

  setDevices(devices: readonly DeviceConfig[]): void {
    this.registry.setConfigs(devices);
    this.updateBindings();
  }

  findDiscoveredDevice(externalId: string): DiscoveredDevice | undefined {
    return this.registry.findNode(externalId)?.getDiscoveredDevice();
  }

  listDiscoveredDevices(): DiscoveredDevice[] {
    return this.registry
      .listNodes()
      .filter((node) => node.availability !== 'leftNetwork' && !node.descriptor.isInterviewing)
      .map((node) => node.getDiscoveredDevice());
  }

  roundSetpoint(deviceId: string, setpoint: number): number {
    return this.registry.findBinding(deviceId)?.device.roundSetpoint?.(setpoint) ?? setpoint;
  }

  sendCommand(deviceId: string, command: DriverCommand): boolean {
    const binding = this.registry.findBinding(deviceId);
    if (!binding) return false;
    if (command.command === 'setSiren') return this.setSiren(binding, command.value);
    const payload = binding.device.encodeCommand?.(command);
    if (!payload || !this.publishSet(binding.node, payload)) return false;
    this.poller.pollAfterSet(binding, payload);
    return true;
  }

  async startInclusion(_type: DeviceType, durationMs: number): Promise<null> {
    for (const node of this.registry.listNodes()) node.isNewlyJoined = false;
    await this.bridge.sendRequest('permit_join', { time: Math.ceil(durationMs / 1000) });
    return null;
  }

  async stopInclusion(): Promise<void> {
    if (this.bridge.isOnline()) await this.bridge.sendRequest('permit_join', { time: 0 });
  }

  async removeFromNetwork(externalId: string): Promise<void> {
    if (this.registry.findNode(externalId)?.availability === 'leftNetwork') return;
    // A sleeping device does not answer the leave request; `force` only deletes its entry.
    await this.bridge
      .sendRequest('device/remove', { id: externalId })
      .catch(() => this.bridge.sendRequest('device/remove', { id: externalId, force: true }));
  }

  private publishSet(node: ZigbeeNode, payload: Payload): boolean {
    return this.bridge.publishMessage(`${node.descriptor.friendlyName}/set`, payload);
  }

  private setSiren(binding: Binding, sounding: boolean): boolean {
    const isWritten = this.sirens.setSiren(binding, sounding);
    const { config, siren } = binding.device;
    const isApplied = isWritten || !sounding;
    if (isApplied && config.type === 'smoke' && siren && !siren.soundingFlag) {
      queueMicrotask(() =>
        this.listener?.onReport({
          deviceId: config.id,
          type: 'smoke',
          state: { sounding },
          health: {},
          isCached: true,
        }),
      );
    }
    return isWritten;
  }

  private handleState(node: ZigbeeNode, payload: Payload, isRetained: boolean): void {
    const reports = isRetained
      ? node.readRetainedMessage(payload)
      : node.readLiveMessage(payload, { isRepublished: this.startup.consumeRepublication(node) });
    for (const report of reports) {
      const hasFreshState = !report.isCached && Object.keys(report.state).length > 0;
      if (hasFreshState) this.poller.handleFreshValues(report.deviceId, payload);
      this.listener?.onReport(report);
    }
  }

  private handleDeviceList(descriptors: DeviceDescriptor[]): void {
    this.registry.setDescriptors(descriptors);
    this.updateBindings();
    this.listener?.onDiscoveryChange();
  }

  private handleJoin(node: ZigbeeNode): void {
    node.isNewlyJoined = true;
    // Zigbee2MQTT has no options for a device that was removed and paired again.
    void this.configurator.applyOptions(node);
    this.listener?.onDiscoveryChange();
  }

  private handleNetworkChange(isOnline: boolean): void {
    this.listener?.onNetworkChange(isOnline);
    this.prepareDevices(this.registry.listBindings());
  }

  private setAvailability(node: ZigbeeNode, availability: DeviceAvailability): void {
    node.availability = availability;
    this.reportAvailability();
  }

  private updateBindings(): void {
    const newBindings = this.registry.updateBindings();
    this.prepareDevices(newBindings);
    // Deferred, so that the listener is never re-entered from its own call to setDevices.
    queueMicrotask(() => {
      this.reportAvailability();
      newBindings.forEach((binding) => this.replayLastValues(binding));
    });
  }

  private prepareDevices(bindings: Binding[]): void {
    if (!this.bridge.isOnline()) return;
    this.sirens.stopOrphanedSirens((externalId) => this.registry.isConfigured(externalId));
    for (const node of new Set(bindings.map(({ node }) => node))) {
      void this.configurator.applyOptions(node);
    }
    this.poller.refreshState(bindings);
  }

  private replayLastValues({ node, device }: Binding): void {
    if (!node.devices.includes(device) || Object.keys(node.lastValues).length === 0) return;
    this.listener?.onReport(device.createReport(node.lastValues, node.lastValues, true));
  }

  private reportAvailability(): void {
    if (!this.router.hasDeviceList()) return;
    const previous = this.reportedAvailability;
    this.reportedAvailability = this.registry.getAvailabilityByDeviceId();
    for (const [deviceId, availability] of this.reportedAvailability) {
      if (previous.get(deviceId) === availability) continue;
      this.listener?.onAvailabilityChange(deviceId, availability);
    }
  }
}
