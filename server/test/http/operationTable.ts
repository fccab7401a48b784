/**
 * Who may call each operation. It is written out, not derived from the route definitions, so that
 * a wrong definition fails the test. `invitee` is the recipient of the invitation in the path.
 */
export const OPERATIONS_BY_ACCESS = {
  public: 'getHealth requestSignInCode verifySignInCode',
  user: `renewSession revokeSession getCurrentUser updateCurrentUser deleteCurrentUser
    registerPushToken getNotificationChannels listHomes createHome listInvitations
    listAssociations createAssociation`,
  invitee: 'acceptInvitation declineInvitation',
  manager: `getAssociation deleteAssociation listForwardedAlarms replaceJoinCode addManager
    removeManager removeUnit requestWaterCheck`,
  member: `getHomeSnapshot getAlarm silenceAlarm acknowledgeAlarm resolveAlarm listHistory
    listMembers leaveHome listContacts getResidency silenceBuildingAlarm dismissWaterCheck
    listProtectionChecks getProtectionSettings startDeviceTest setMotionArmed setAway
    listClimateSamples getBuildingLink listPrices getTariff getConsumption listEnergyRules
    startImmediateRun cancelImmediateRun getEnergyPlan getPowerLimit getLivePower
    listAutomations runGoodNight`,
  admin: `updateHome deleteHome replaceHub removeHub createRoom updateRoom getRoomRemovalImpact
    deleteRoom startPairing stopPairing listDeviceCandidates createDevice updateDevice
    setValvePolarity getDeviceRemovalImpact deleteDevice inviteMember removeMember
    transferAdminRole createContact updateContact deleteContact reorderContacts
    sendContactTestMessage joinAssociation leaveAssociation setProtectionSettings setBuildingLink
    setTariff createEnergyRule updateEnergyRule deleteEnergyRule reorderEnergyRules setPowerLimit
    createAutomation updateAutomation deleteAutomation runActions`,
};

export function buildAutomation({ deviceId }) {
  const actions = [{ deviceId, command: 'setPowerState', value: false }];
  return { name: 'Bedtime', enabled: true, trigger: { kind: 'goodNight', params: {} }, actions };
}

export function buildEnergyRule({ deviceId }) {
  return { deviceId, hoursNeeded: 4, deadline: '07:00', enabled: true };
}

/** Valid bodies of the operations whose body refers to a resource by id. */
export const BODIES_WITH_IDS = {
  createDevice: ({ roomId }, externalId) => ({ externalId, type: 'light', name: 'Lamp', roomId }),
  updateDevice: ({ roomId }) => ({ roomId }),
  transferAdminRole: ({ memberId }) => ({ memberId }),
  reorderContacts: ({ contactId }) => ({ contactIds: [contactId] }),
  requestWaterCheck: ({ unitId }) => ({ unitIds: [unitId] }),
  createEnergyRule: buildEnergyRule,
  reorderEnergyRules: ({ ruleId }) => ({ ruleIds: [ruleId] }),
  createAutomation: buildAutomation,
  updateAutomation: buildAutomation,
  runActions: buildAutomation,
};
