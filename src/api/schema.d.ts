// Generated from server/openapi.json by `npm run generate:api`. Do not edit.

export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check that the database answers */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Email a sign-in code */
        post: operations["requestSignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange a sign-in code for a session token */
        post: operations["verifySignInCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/renew": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Issue a new token for the current session */
        post: operations["renewSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Revoke the current session with its sockets and push registration */
        post: operations["revokeSession"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the signed-in user */
        get: operations["getCurrentUser"];
        put?: never;
        post?: never;
        /** Delete the account and the hubless homes that it administers */
        delete: operations["deleteCurrentUser"];
        options?: never;
        head?: never;
        /** Update profile and notification preferences */
        patch: operations["updateCurrentUser"];
        trace?: never;
    };
    "/me/push-registration": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Register the installation token of the current session */
        put: operations["registerPushToken"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notification-channels": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the configured notification channels */
        get: operations["getNotificationChannels"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the caller's homes */
        get: operations["listHomes"];
        put?: never;
        /** Claim an online hub and create its home */
        post: operations["createHome"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the dashboard */
        get: operations["getHomeSnapshot"];
        put?: never;
        post?: never;
        /** Delete a home that has no hub */
        delete: operations["deleteHome"];
        options?: never;
        head?: never;
        /** Update the home */
        patch: operations["updateHome"];
        trace?: never;
    };
    "/homes/{id}/hub": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Attach a hub and revoke the secret of the previous one */
        put: operations["replaceHub"];
        post?: never;
        /** Release the hub for a new owner */
        delete: operations["removeHub"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}/rooms": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add a room */
        post: operations["createRoom"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}/rooms/{roomId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete a room and keep its devices */
        delete: operations["deleteRoom"];
        options?: never;
        head?: never;
        /** Rename a room or toggle its frost warning */
        patch: operations["updateRoom"];
        trace?: never;
    };
    "/homes/{id}/rooms/{roomId}/removal-impact": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the rules that deleting the room changes */
        get: operations["getRoomRemovalImpact"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}/pairing": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Start inclusion mode */
        post: operations["startPairing"];
        /** Stop inclusion mode */
        delete: operations["stopPairing"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}/device-candidates": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List devices on the network that have not been added */
        get: operations["listDeviceCandidates"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}/devices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add a candidate as a device */
        post: operations["createDevice"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}/devices/{deviceId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove a device, resolve its alarms and update its rules */
        delete: operations["deleteDevice"];
        options?: never;
        head?: never;
        /** Rename a device or move it to another room */
        patch: operations["updateDevice"];
        trace?: never;
    };
    "/homes/{id}/devices/{deviceId}/polarity": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Store the result of the valve check; answers after the hub has applied it */
        put: operations["setValvePolarity"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}/devices/{deviceId}/removal-impact": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the rules that removing the device changes */
        get: operations["getDeviceRemovalImpact"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}/alarms/{alarmId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get an alarm and its notification deliveries */
        get: operations["getAlarm"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}/alarms/{alarmId}/silence": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Stop the sound and keep the alarm open */
        post: operations["silenceAlarm"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}/alarms/{alarmId}/acknowledge": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Record the caller and stop escalation */
        post: operations["acknowledgeAlarm"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}/alarms/{alarmId}/resolve": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Close an alarm whose cause has cleared */
        post: operations["resolveAlarm"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}/history": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List alarms and events, newest first */
        get: operations["listHistory"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List members and pending invitations */
        get: operations["listMembers"];
        put?: never;
        /** Invite a member by email */
        post: operations["inviteMember"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}/members/{memberId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove a member or withdraw an invitation */
        delete: operations["removeMember"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}/leave": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Leave the home */
        post: operations["leaveHome"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}/admin": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Hand the admin role to an active member */
        put: operations["transferAdminRole"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invitations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the caller's pending invitations */
        get: operations["listInvitations"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invitations/{invitationId}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Accept an invitation */
        post: operations["acceptInvitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invitations/{invitationId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Decline an invitation */
        delete: operations["declineInvitation"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}/contacts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List emergency contacts in escalation order */
        get: operations["listContacts"];
        put?: never;
        /** Add an emergency contact */
        post: operations["createContact"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}/contacts/{contactId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete an emergency contact */
        delete: operations["deleteContact"];
        options?: never;
        head?: never;
        /** Update an emergency contact */
        patch: operations["updateContact"];
        trace?: never;
    };
    "/homes/{id}/contact-order": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set the escalation order */
        put: operations["reorderContacts"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}/contacts/{contactId}/test-message": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Send a test SMS; answers after the channel has accepted it */
        post: operations["sendContactTestMessage"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/associations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the associations that the caller manages */
        get: operations["listAssociations"];
        put?: never;
        /** Create an association with the caller as manager */
        post: operations["createAssociation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/associations/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get an association with its units and managers */
        get: operations["getAssociation"];
        put?: never;
        post?: never;
        /** Delete an association and detach its units */
        delete: operations["deleteAssociation"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/associations/{id}/alarms": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List forwarded triggers, newest first */
        get: operations["listForwardedAlarms"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/associations/{id}/join-code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Replace the join code */
        post: operations["replaceJoinCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/associations/{id}/managers": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Add a manager by email */
        post: operations["addManager"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/associations/{id}/managers/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove a manager other than the last */
        delete: operations["removeManager"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/associations/{id}/units/{unitId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove a unit */
        delete: operations["removeUnit"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/associations/{id}/water-checks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Ask units to check for water */
        post: operations["requestWaterCheck"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}/association": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the home's association */
        get: operations["getResidency"];
        /** Join an association */
        put: operations["joinAssociation"];
        post?: never;
        /** Leave the association */
        delete: operations["leaveAssociation"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}/building-alarm/silence": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Stop the relayed sirens in the caller's own home */
        post: operations["silenceBuildingAlarm"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}/water-check": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Dismiss the request to check for water */
        delete: operations["dismissWaterCheck"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}/protection-checks": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List what is and is not covered */
        get: operations["listProtectionChecks"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}/protection-settings": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the valve test and Away settings */
        get: operations["getProtectionSettings"];
        /** Set the valve test and Away settings */
        put: operations["setProtectionSettings"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}/devices/{deviceId}/test": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Start a valve test or a smoke detector's test window */
        post: operations["startDeviceTest"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}/motion": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Arm or disarm motion alarms */
        put: operations["setMotionArmed"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}/away": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Start or end Away */
        put: operations["setAway"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}/rooms/{roomId}/climate": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the room's last 24 hours, oldest first */
        get: operations["listClimateSamples"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}/building-link": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the building system's permissions and last command */
        get: operations["getBuildingLink"];
        /** Set the building system's permissions */
        put: operations["setBuildingLink"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}/prices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the hourly prices of a day, today by default */
        get: operations["listPrices"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}/tariff": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the tariff */
        get: operations["getTariff"];
        /** Set the tariff */
        put: operations["setTariff"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}/consumption": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get consumption and cost of a day, week or month */
        get: operations["getConsumption"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}/energy-rules": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List energy rules in priority order */
        get: operations["listEnergyRules"];
        put?: never;
        /** Add an energy rule for a load */
        post: operations["createEnergyRule"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}/energy-rules/{ruleId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete an energy rule */
        delete: operations["deleteEnergyRule"];
        options?: never;
        head?: never;
        /** Update an energy rule */
        patch: operations["updateEnergyRule"];
        trace?: never;
    };
    "/homes/{id}/energy-rule-order": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set the priority order; rules not listed follow in their current order */
        put: operations["reorderEnergyRules"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}/energy-rules/{ruleId}/run-now": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Run a load now for the hours that it still needs */
        post: operations["startImmediateRun"];
        /** Return a load to the cheapest hours */
        delete: operations["cancelImmediateRun"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}/energy-plan": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the current plan */
        get: operations["getEnergyPlan"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}/power-limit": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the power limit and the month's peaks */
        get: operations["getPowerLimit"];
        /** Set or remove the power limit */
        put: operations["setPowerLimit"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}/live-power": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the hub's latest power report */
        get: operations["getLivePower"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}/automations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List automations */
        get: operations["listAutomations"];
        put?: never;
        /** Add an automation */
        post: operations["createAutomation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}/automations/{automationId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Delete an automation */
        delete: operations["deleteAutomation"];
        options?: never;
        head?: never;
        /** Update or toggle an automation */
        patch: operations["updateAutomation"];
        trace?: never;
    };
    "/homes/{id}/automation-trials": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Run actions once without saving them */
        post: operations["runActions"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/homes/{id}/scenes/good-night": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Run every automation with the good night trigger */
        post: operations["runGoodNight"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        AppToServerEvents: {
            command: components["schemas"]["CommandRequest"];
        };
        CommandRequest: {
            /**
             * Format: uuid
             * @description Echoed in `command:result`; generated when absent.
             */
            commandId?: string;
            /** @description Milliseconds since the sender saw this connection open. The receiver compares it with its own count to reject a message delayed in transit, without synchronised clocks. */
            connectionAgeMs?: number;
        } & {
            /** Format: uuid */
            deviceId: string;
        } & components["schemas"]["DeviceCommand"];
        DeviceCommand: {
            /** @enum {string} */
            command: "openValve";
            value?: {
                overrideLeak?: boolean;
            } | null;
        } | {
            /** @enum {string} */
            command: "closeValve";
            value?: Record<string, never> | null;
        } | {
            /** @enum {string} */
            command: "lockDoor";
            value?: Record<string, never> | null;
        } | {
            /** @enum {string} */
            command: "unlockDoor";
            value?: {
                relockMinutes?: number;
                suspendMotion?: boolean;
            } | null;
        } | {
            /** @enum {string} */
            command: "setPowerState";
            value: boolean;
        } | {
            /** @enum {string} */
            command: "setLevel";
            /** @description 0–100 for a light, 0–4 for ventilation. */
            value: number;
        } | {
            /** @enum {string} */
            command: "setSetpoint";
            value: number;
        } | {
            /** @enum {string} */
            command: "setChargeCurrent";
            value: number;
        } | {
            /** @enum {string} */
            command: "setAutoMode";
            value: boolean;
        };
        /** @description The app acknowledges `push:message`. */
        ServerToAppEvents: {
            "device:state": {
                /** Format: uuid */
                homeId: string;
            } & {
                /** Format: uuid */
                deviceId: string;
                online: boolean;
                /** Format: date-time */
                lastSeen: string | null;
                battery: number | null;
                isBatteryLow: boolean | null;
                isTampered: boolean | null;
                hasFault: boolean | null;
                /** @description From any device that measures the air temperature. */
                roomTempC: number | null;
            } & components["schemas"]["TypedDeviceState"];
            "alarm:raised": components["schemas"]["Alarm"];
            "alarm:updated": components["schemas"]["Alarm"];
            "hub:presence": components["schemas"]["Hub"];
            "command:result": components["schemas"]["CommandResult"];
            "home:status": {
                /** Format: uuid */
                homeId: string;
                status: components["schemas"]["HomeStatus"];
            };
            "home:power": {
                /** Format: uuid */
                homeId: string;
                power: components["schemas"]["LivePower"];
            };
            /** @description The named resources are stale. */
            "home:changed": {
                /** Format: uuid */
                homeId: string;
                resources: components["schemas"]["HomeResource"][];
            };
            /** @description The user's profile, homes, invitations or associations are stale. */
            "user:changed": {
                /** Format: uuid */
                userId: string;
            };
            "building:alarm": {
                /** Format: uuid */
                homeId: string;
                buildingAlarm: components["schemas"]["BuildingAlarm"] | null;
            };
            "association:alarm": {
                /** Format: uuid */
                associationId: string;
                alarm: components["schemas"]["ForwardedAlarm"];
            };
            "association:changed": {
                /** Format: uuid */
                associationId: string;
            };
            "push:message": components["schemas"]["PushMessage"];
        };
        TypedDeviceState: {
            /** @enum {string} */
            type: "valve";
            state: components["schemas"]["ValveState"];
        } | {
            /** @enum {string} */
            type: "leakSensor";
            state: components["schemas"]["LeakSensorState"];
        } | {
            /** @enum {string} */
            type: "smoke";
            state: components["schemas"]["SmokeState"];
        } | {
            /** @enum {string} */
            type: "lock";
            state: components["schemas"]["LockState"];
        } | {
            /** @enum {string} */
            type: "motion";
            state: components["schemas"]["MotionState"];
        } | {
            /** @enum {string} */
            type: "light";
            state: components["schemas"]["LightState"];
        } | {
            /** @enum {string} */
            type: "thermostat";
            state: components["schemas"]["HeatingState"];
        } | {
            /** @enum {string} */
            type: "floorHeat";
            state: components["schemas"]["HeatingState"];
        } | {
            /** @enum {string} */
            type: "waterHeater";
            state: components["schemas"]["WaterHeaterState"];
        } | {
            /** @enum {string} */
            type: "evCharger";
            state: components["schemas"]["EvChargerState"];
        } | {
            /** @enum {string} */
            type: "ventilation";
            state: components["schemas"]["VentilationState"];
        } | {
            /** @enum {string} */
            type: "meterReader";
            state: components["schemas"]["MeterReaderState"];
        } | {
            /** @enum {string} */
            type: "airSensor";
            state: components["schemas"]["AirSensorState"];
        } | {
            /** @enum {string} */
            type: "ioModule";
            state: components["schemas"]["IoModuleState"];
        };
        ValveState: {
            /** @enum {string|null} */
            position: "open" | "closed" | "moving" | null;
        };
        LeakSensorState: {
            wet: boolean | null;
        };
        SmokeState: {
            smoke: boolean | null;
            test: boolean | null;
            sounding: boolean | null;
        };
        LockState: {
            locked: boolean | null;
            jammed: boolean | null;
            /** Format: date-time */
            relockAt: string | null;
        };
        MotionState: {
            motion: boolean | null;
        };
        LightState: {
            on: boolean | null;
            /** @description 0–100. */
            level: number | null;
        };
        HeatingState: {
            setpoint: number | null;
            current: number | null;
            heating: boolean | null;
            powerW: number | null;
        };
        WaterHeaterState: {
            on: boolean | null;
            powerW: number | null;
        };
        EvChargerState: {
            /** @description False while charging is paused. */
            on: boolean | null;
            pluggedIn: boolean | null;
            charging: boolean | null;
            /** @description The current limit, 6–32. */
            currentA: number | null;
            powerW: number | null;
        };
        VentilationState: {
            /** @description 0–4. */
            level: number | null;
            auto: boolean | null;
            /** Format: date-time */
            levelChangedAt: string | null;
        };
        MeterReaderState: {
            powerW: number | null;
            totalKwh: number | null;
        };
        AirSensorState: {
            co2: number | null;
            humidity: number | null;
            tempC: number | null;
        };
        /** @description The permissions that the hub enforces, then the terminals. */
        IoModuleState: {
            valveCmd: boolean | null;
            silenceCmd: boolean | null;
            statusRead: boolean | null;
            openInput: boolean | null;
            closeInput: boolean | null;
            silenceInput: boolean | null;
            leakOutput: boolean | null;
            valveClosedOutput: boolean | null;
        };
        Alarm: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            homeId: string;
            /**
             * Format: uuid
             * @description Null when the hub or its device network is offline.
             */
            deviceId: string | null;
            deviceName: string | null;
            roomName: string | null;
            type: components["schemas"]["AlarmType"];
            state: components["schemas"]["AlarmState"];
            /** Format: date-time */
            raisedAt: string;
            /**
             * Format: uuid
             * @description The latest trigger.
             */
            triggerId: string;
            /** Format: date-time */
            triggeredAt: string;
            /**
             * Format: date-time
             * @description When the cause cleared.
             */
            clearedAt: string | null;
            /** Format: date-time */
            silencedAt: string | null;
            /** Format: uuid */
            ackBy: string | null;
            ackByName: string | null;
            /** Format: date-time */
            acknowledgedAt: string | null;
            /** Format: date-time */
            resolvedAt: string | null;
            resolvedByName: string | null;
            note: string | null;
            forwarded: boolean;
            offlineCause: components["schemas"]["OfflineCause"] | null;
            /** @description Leak alarms only. */
            shutoff: {
                status: components["schemas"]["ShutoffStatus"];
                /** Format: date-time */
                at: string;
            } | null;
            /**
             * Format: date-time
             * @description When the next emergency contact or the alarm centre is due.
             */
            escalatesAt: string | null;
        };
        /** @enum {string} */
        AlarmType: "leak" | "smoke" | "motion" | "offline" | "lowBattery" | "frost";
        /**
         * @description The last of these values that applies. An acknowledged alarm sounds until `silencedAt` is set.
         * @enum {string}
         */
        AlarmState: "active" | "silenced" | "acknowledged" | "resolved";
        /** @enum {string} */
        OfflineCause: "hub" | "deviceNetwork" | "unavailable" | "leftNetwork" | "unresponsive";
        /**
         * @description `closed` requires every valve of the home to report closed.
         * @enum {string}
         */
        ShutoffStatus: "closing" | "closed" | "failed" | "overridden" | "noValve";
        Hub: {
            serial: string;
            /** Format: uuid */
            homeId: string;
            online: boolean;
            /** Format: date-time */
            lastSeen: string | null;
            firmware: string;
        };
        CommandResult: {
            /** Format: uuid */
            commandId: string;
            deviceId: string;
            /** @enum {string} */
            status: "done" | "failed";
            reason?: components["schemas"]["CommandFailureReason"];
            /** @description For `outOfRange`. */
            range?: {
                min: number;
                max: number;
            };
        };
        /** @enum {string} */
        CommandFailureReason: "deviceNotFound" | "commandUnsupported" | "invalidValue" | "outOfRange" | "hubNotReachable" | "deviceNetworkOffline" | "deviceOffline" | "leakAlarmOpen" | "notPermitted" | "powerLimit" | "jammed" | "rejectedByDevice" | "superseded" | "expired" | "timeout" | "internalError";
        /** @description Home-wide state that the hub owns. */
        HomeStatus: {
            isDeviceNetworkOnline: boolean;
            isMotionArmed: boolean;
            /** Format: date-time */
            motionSuspendedUntil: string | null;
            /** Format: date-time */
            awaySince: string | null;
            /** Format: date-time */
            leakOverrideUntil: string | null;
            isValveTestRunning: boolean;
        };
        LivePower: {
            /** Format: date-time */
            at: string;
            /** @description Null with no meter or an unresponsive one. */
            currentKw: number | null;
            /** @description Consumption so far in the clock hour of `at`. */
            hourKwh: number | null;
            projectedHourKwh: number | null;
            limitedLoads: {
                /** Format: uuid */
                deviceId: string;
                /** @enum {string} */
                action: "reduced" | "paused";
                currentA: number | null;
                /** Format: date-time */
                since: string;
            }[];
        };
        /**
         * @description `energy` covers prices, tariff, consumption, rules, plan and limit.
         * @enum {string}
         */
        HomeResource: "snapshot" | "candidates" | "history" | "deliveries" | "members" | "contacts" | "association" | "protection" | "buildingLink" | "automations" | "energy";
        /** @description Smoke in another unit, which is not named. */
        BuildingAlarm: {
            /**
             * Format: uuid
             * @description Changes with each new trigger in the building.
             */
            id: string;
            associationName: string;
            /** Format: date-time */
            raisedAt: string;
            isSounding: boolean;
        };
        /** @description Everything that a manager receives about one trigger. */
        ForwardedAlarm: {
            /** Format: uuid */
            id: string;
            unitName: string;
            /** @enum {string} */
            type: "leak" | "smoke";
            roomName: string | null;
            /** Format: date-time */
            raisedAt: string;
            isOver: boolean;
        };
        PushMessage: {
            /**
             * Format: uuid
             * @description Stable across redeliveries.
             */
            id: string;
            title: string;
            body: string;
            isCritical: boolean;
            target: components["schemas"]["PushTarget"];
        };
        /** @description What a tap on the notification opens. */
        PushTarget: {
            /** @enum {string} */
            kind: "alarm";
            /** Format: uuid */
            homeId: string;
            /** Format: uuid */
            alarmId: string;
        } | {
            /** @enum {string} */
            kind: "buildingAlarm";
            /** Format: uuid */
            homeId: string;
        } | {
            /** @enum {string} */
            kind: "home";
            /** Format: uuid */
            homeId: string;
        } | {
            /** @enum {string} */
            kind: "device";
            /** Format: uuid */
            homeId: string;
            /** Format: uuid */
            deviceId: string;
        } | {
            /** @enum {string} */
            kind: "association";
            /** Format: uuid */
            associationId: string;
        } | {
            /** @enum {string} */
            kind: "homeList";
        };
        /** @description The `auth` object of the connection. */
        HubHandshake: {
            serial: string;
            secret: string;
            firmware: string;
        };
        HubToServerMessages: {
            "hub:events": {
                request: {
                    events: components["schemas"]["HubEvent"][];
                };
                response: {
                    /** @description Committed, duplicate and malformed events. The hub resends the rest. */
                    eventIds: string[];
                };
            };
            "hub:state": {
                request: {
                    devices: components["schemas"]["DeviceReport"][];
                    status?: components["schemas"]["HomeStatus"];
                    power?: components["schemas"]["LivePower"];
                };
                response: {
                    isStored: boolean;
                };
            };
            "hub:discoveryChanged": {
                request: null;
                response: null;
            };
        };
        HubEvent: {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            occurredAt: string;
            /** @enum {string} */
            type: "alarmTriggered";
            alarmType: components["schemas"]["AlarmType"];
            /** Format: uuid */
            deviceId: string | null;
            offlineCause?: components["schemas"]["OfflineCause"];
            shutoffStatus?: components["schemas"]["ShutoffStatus"];
            /** @description Set at send time when the cause has cleared since. */
            clearedForMs?: number;
        } | {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            occurredAt: string;
            /** @enum {string} */
            type: "alarmCleared";
            alarmType: components["schemas"]["AlarmType"];
            /** Format: uuid */
            deviceId: string | null;
        } | {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            occurredAt: string;
            /** @enum {string} */
            type: "alarmSilenced";
            /** Format: uuid */
            triggerId: string;
        } | {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            occurredAt: string;
            /** @enum {string} */
            type: "silenceExpired";
            /** Format: uuid */
            triggerId: string;
        } | {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            occurredAt: string;
            /** @enum {string} */
            type: "shutoffChanged";
            status: components["schemas"]["ShutoffStatus"];
        } | {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            occurredAt: string;
            /** @enum {string} */
            type: "commandFinished";
            /** Format: uuid */
            commandId: string;
            /** Format: uuid */
            deviceId: string;
            /** Format: uuid */
            userId: string | null;
            /** Format: uuid */
            automationId: string | null;
            /** @enum {string} */
            command: "openValve" | "closeValve" | "lockDoor" | "unlockDoor" | "setPowerState" | "setLevel" | "setSetpoint" | "setChargeCurrent" | "setAutoMode" | "silenceAlarm";
            value: number | boolean | {
                [key: string]: number | boolean;
            } | null;
            source: components["schemas"]["CommandSource"];
            /** @enum {string} */
            status: "done" | "failed" | "refused";
            reason: components["schemas"]["CommandFailureReason"] | null;
        } | {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            occurredAt: string;
            /** @enum {string} */
            type: "doorOperated";
            /** Format: uuid */
            deviceId: string;
            isLocked: boolean;
        } | {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            occurredAt: string;
            /** @enum {string} */
            type: "valveOperated";
            /** Format: uuid */
            deviceId: string;
            /** @enum {string} */
            position: "open" | "closed";
        } | {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            occurredAt: string;
            /** @enum {string} */
            type: "lockJammed";
            /** Format: uuid */
            deviceId: string;
        } | {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            occurredAt: string;
            /** @enum {string} */
            type: "relockFailed";
            /** Format: uuid */
            deviceId: string;
        } | {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            occurredAt: string;
            /** @enum {string} */
            type: "detectorTested";
            /** Format: uuid */
            deviceId: string;
        } | {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            occurredAt: string;
            /** @enum {string} */
            type: "deviceProblemChanged";
            /** Format: uuid */
            deviceId: string;
            /** @enum {string} */
            problem: "tamper" | "fault";
            isPresent: boolean;
        } | {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            occurredAt: string;
            /** @enum {string} */
            type: "valveTestFinished";
            /** Format: uuid */
            deviceId: string;
            outcome: components["schemas"]["DeviceTestOutcome"];
            travelTimeMs: number | null;
        } | {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            occurredAt: string;
            /** @enum {string} */
            type: "motionArmChanged";
            isArmed: boolean;
            /** Format: uuid */
            userId: string | null;
        } | {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            occurredAt: string;
            /** @enum {string} */
            type: "awayChanged";
            isAway: boolean;
            /** Format: uuid */
            userId: string | null;
        } | {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            occurredAt: string;
            /** @enum {string} */
            type: "goodNightStarted";
            /** Format: uuid */
            userId: string | null;
        } | {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            occurredAt: string;
            /** @enum {string} */
            type: "automationRan";
            /** Format: uuid */
            automationId: string;
            outcome: components["schemas"]["AutomationOutcome"];
        } | {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            occurredAt: string;
            /** @enum {string} */
            type: "readingsRecorded";
            readings: components["schemas"]["MeterReading"][];
        } | {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            occurredAt: string;
            /** @enum {string} */
            type: "loadRan";
            /** Format: uuid */
            deviceId: string;
            /** Format: date-time */
            start: string;
            /** Format: date-time */
            end: string;
        } | {
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            occurredAt: string;
            /** @enum {string} */
            type: "loadLimited";
            /** Format: uuid */
            deviceId: string;
            action: components["schemas"]["LimitAction"];
            currentA: number | null;
            projectedKwh: number;
            maxKw: number | null;
        };
        /**
         * @description `safety` is the leak closure and the relock.
         * @enum {string}
         */
        CommandSource: "app" | "automation" | "energy" | "bms" | "safety" | "away" | "valveTest" | "climate";
        /** @enum {string} */
        DeviceTestOutcome: "passed" | "closeFailed" | "openFailed" | "skipped" | "interrupted";
        /** @enum {string} */
        AutomationOutcome: "done" | "partial" | "failed";
        MeterReading: {
            /** Format: date-time */
            hourStart: string;
            kWh: number;
            isEstimated: boolean;
        };
        /** @enum {string} */
        LimitAction: "reduced" | "paused" | "restored";
        /** @description The complete current state of one device. */
        DeviceReport: {
            /** Format: uuid */
            deviceId: string;
            online: boolean;
            /** Format: date-time */
            lastSeen: string | null;
            battery: number | null;
            isBatteryLow: boolean | null;
            isTampered: boolean | null;
            hasFault: boolean | null;
            /** @description From any device that measures the air temperature. */
            roomTempC: number | null;
        } & components["schemas"]["TypedDeviceState"];
        /** @description What the server can ask of the hub, keyed by `HubRequestEnvelope.name`. */
        HubRequests: {
            applyConfig: {
                request: components["schemas"]["HubConfig"];
                response: null;
            };
            applyEnergySchedule: {
                request: components["schemas"]["EnergySchedule"];
                response: null;
            };
            applyRelayedSirens: {
                request: {
                    /** @description How long to sound for smoke in other units; 0 stops. */
                    remainingMs: number;
                };
                response: null;
            };
            getUptime: {
                request: null;
                response: {
                    /** @description Since power-on. */
                    uptimeMs: number;
                };
            };
            executeCommand: {
                request: {
                    /** Format: uuid */
                    commandId: string;
                    /** Format: uuid */
                    userId: string;
                    action: components["schemas"]["DeviceAction"];
                };
                response: components["schemas"]["CommandOutcome"];
            };
            startPairing: {
                request: {
                    type: components["schemas"]["DeviceType"];
                };
                response: components["schemas"]["PairingSession"];
            };
            stopPairing: {
                request: null;
                response: null;
            };
            listDiscoveredDevices: {
                request: null;
                response: {
                    devices: components["schemas"]["DiscoveredDevice"][];
                };
            };
            removeFromNetwork: {
                request: {
                    externalId: string;
                };
                response: null;
            };
            silenceAlarm: {
                request: {
                    /** Format: uuid */
                    triggerId: string;
                };
                response: null;
            };
            startDetectorTest: {
                request: {
                    /** Format: uuid */
                    deviceId: string;
                };
                response: null;
            };
            startValveTest: {
                request: {
                    /** Format: uuid */
                    deviceId: string;
                };
                response: null;
            };
            setMotionArmed: {
                request: {
                    isArmed: boolean;
                    /** Format: uuid */
                    userId: string;
                };
                response: components["schemas"]["HomeStatus"];
            };
            setAway: {
                request: {
                    isAway: boolean;
                    /** Format: uuid */
                    userId: string;
                };
                response: components["schemas"]["HomeStatus"];
            };
            runGoodNight: {
                request: {
                    /** Format: uuid */
                    userId: string;
                };
                response: components["schemas"]["ActionResults"];
            };
            runActions: {
                request: {
                    /** Format: uuid */
                    userId: string;
                    actions: components["schemas"]["DeviceAction"][];
                };
                response: components["schemas"]["ActionResults"];
            };
        };
        HubConfig: {
            /** @description Orders snapshots within one connection. The first of a connection always applies. */
            version: number;
            /** @description Null while the hub is unclaimed. */
            home: components["schemas"]["HomeConfig"] | null;
        };
        HomeConfig: {
            /** Format: uuid */
            id: string;
            timezone: string;
            latitude: number;
            longitude: number;
            rooms: {
                /** Format: uuid */
                id: string;
                isFrostWarningEnabled: boolean;
            }[];
            devices: components["schemas"]["DeviceConfig"][];
            /** @description The latest leak, smoke and motion trigger of each device that the server has applied, and the trigger of every other open alarm that the hub raised. */
            alarmTriggers: components["schemas"]["AlarmTriggerState"][];
            buildingPermissions: components["schemas"]["BuildingPermissions"];
            protection: components["schemas"]["ProtectionSettings"];
            /** @description Enabled automations only. */
            automations: components["schemas"]["HubAutomation"][];
        };
        DeviceConfig: {
            /** Format: uuid */
            id: string;
            externalId: string;
            type: components["schemas"]["DeviceType"];
            /** Format: uuid */
            roomId: string | null;
            polarity: components["schemas"]["ValvePolarity"] | null;
        };
        /** @enum {string} */
        DeviceType: "valve" | "leakSensor" | "smoke" | "lock" | "motion" | "light" | "thermostat" | "floorHeat" | "waterHeater" | "evCharger" | "ventilation" | "meterReader" | "airSensor" | "ioModule";
        /**
         * @description `inverted`: the valve is closed when it reports ON.
         * @enum {string}
         */
        ValvePolarity: "normal" | "inverted";
        AlarmTriggerState: {
            /**
             * Format: uuid
             * @description Null for the device network.
             */
            deviceId: string | null;
            alarmType: components["schemas"]["AlarmType"];
            /** Format: uuid */
            triggerId: string;
            isResolved: boolean;
        };
        BuildingPermissions: {
            valveCmd: boolean;
            silenceCmd: boolean;
            statusRead: boolean;
        };
        ProtectionSettings: {
            valveTest: {
                enabled: boolean;
                /** @description 1 is Monday. */
                weekday: number;
                hour: number;
            };
            away: {
                closeValve: boolean;
                lowerHeating: boolean;
            };
        };
        HubAutomation: {
            /** Format: uuid */
            id: string;
            trigger: components["schemas"]["Trigger"];
            actions: components["schemas"]["DeviceAction"][];
        };
        Trigger: {
            /** @enum {string} */
            kind: "time";
            params: {
                time: string;
                /** @description 1 is Monday. */
                weekdays: number[];
            };
        } | {
            /** @enum {string} */
            kind: "sunset";
            params: {
                offsetMinutes: number;
            };
        } | {
            /** @enum {string} */
            kind: "motion";
            params: {
                /** Format: uuid */
                roomId: string;
            };
        } | {
            /** @enum {string} */
            kind: "doorUnlocked";
            params: {
                /**
                 * Format: uuid
                 * @description Any lock when absent.
                 */
                deviceId?: string;
            };
        } | {
            /** @enum {string} */
            kind: "priceBelow";
            params: {
                pricePerKwh: number;
            };
        } | {
            /** @enum {string} */
            kind: "co2Above";
            params: {
                ppm: number;
                /**
                 * Format: uuid
                 * @description Any room when absent.
                 */
                roomId?: string;
            };
        } | {
            /** @enum {string} */
            kind: "goodNight";
            params: Record<string, never>;
        };
        DeviceAction: {
            /** Format: uuid */
            deviceId: string;
        } & components["schemas"]["DeviceCommand"];
        /** @description The plan as the hub executes it. */
        EnergySchedule: {
            /** Format: uuid */
            homeId: string;
            /** @description Increases within one home. */
            version: number;
            maxKw: number | null;
            /** @description Effective prices. */
            prices: {
                /** Format: date-time */
                hourStart: string;
                pricePerKwh: number;
            }[];
            /** @description Enabled rules in priority order. */
            loads: {
                /** Format: uuid */
                deviceId: string;
                loadKw: number;
                runIntervals: {
                    /** Format: date-time */
                    start: string;
                    /** Format: date-time */
                    end: string;
                }[];
                /**
                 * Format: date-time
                 * @description A new value ends a manual hold.
                 */
                runNowUntil: string | null;
                /**
                 * Format: date-time
                 * @description After this the load returns to normal operation.
                 */
                validUntil: string;
            }[];
        };
        CommandOutcome: {
            /** @enum {string} */
            status: "done" | "failed";
            reason?: components["schemas"]["CommandFailureReason"];
            /** @description For `outOfRange`. */
            range?: {
                min: number;
                max: number;
            };
        };
        PairingSession: {
            durationMs: number;
            /** @description Connection settings to enter in a car charger. */
            ocpp: {
                url: string;
                identity: string;
                password: string;
            } | null;
        };
        DiscoveredDevice: {
            externalId: string;
            vendor: string | null;
            model: string | null;
            /** @description Its name on the device network, else the model description. */
            label: string | null;
            /** @description Most likely first. Empty when unsupported. */
            supportedTypes: components["schemas"]["DeviceType"][];
            capabilities: components["schemas"]["DeviceCapabilities"];
            /** @description It joined during the latest inclusion window. */
            isNewlyJoined: boolean;
        };
        DeviceCapabilities: {
            /** @description The hub can start its sounder. */
            hasSiren: boolean;
            /** @description A dimmer or a multi-speed fan, as opposed to a switch. */
            hasLevels: boolean;
            setpointRange: {
                min: number;
                max: number;
            } | null;
            chargeCurrentRange: {
                min: number;
                max: number;
            } | null;
        };
        ActionResults: {
            results: {
                /** Format: uuid */
                deviceId: string;
                /** @enum {string} */
                status: "done" | "failed";
                reason?: components["schemas"]["CommandFailureReason"];
                /** @description For `outOfRange`. */
                range?: {
                    min: number;
                    max: number;
                };
            }[];
        };
        /** @description The payload of the `hub:request` event. */
        HubRequestEnvelope: {
            /** @enum {string} */
            name: "applyConfig" | "applyEnergySchedule" | "applyRelayedSirens" | "getUptime" | "executeCommand" | "startPairing" | "stopPairing" | "listDiscoveredDevices" | "removeFromNetwork" | "silenceAlarm" | "startDetectorTest" | "startValveTest" | "setMotionArmed" | "setAway" | "runGoodNight" | "runActions";
            request?: unknown;
            /** @description Milliseconds since the sender saw this connection open. The receiver compares it with its own count to reject a message delayed in transit, without synchronised clocks. */
            connectionAgeMs: number;
        };
        /** @description The acknowledgement of the `hub:request` event. */
        HubResponseEnvelope: {
            /** @enum {boolean} */
            ok: true;
            response?: unknown;
        } | {
            /** @enum {boolean} */
            ok: false;
            /** @enum {string} */
            code: "expired" | "notFound" | "deviceNetworkOffline" | "triggerOutdated" | "leakAlarmOpen" | "valveNotOpen" | "valveTestRunning" | "internalError";
        };
        /** @description RFC 9457 problem details. */
        Problem: {
            type: string;
            title: string;
            status: number;
            code: components["schemas"]["ProblemCode"];
            detail: string;
            errors?: components["schemas"]["FieldError"][];
            /** @description For `limitExceeded` and `loadExceedsPowerLimit`. */
            limit?: number;
            /** @description For `rateLimited`. */
            retryAfterSeconds?: number;
            /** @description The automations, loads, homes or associations that cause the conflict. */
            names?: string[];
        };
        /** @enum {string} */
        ProblemCode: "malformedRequest" | "validationFailed" | "signInCodeInvalid" | "signInCodeExpired" | "unauthenticated" | "adminRequired" | "notFound" | "serialUnknown" | "joinCodeUnknown" | "hubNotReachable" | "hubAlreadyClaimed" | "hubRestartRequired" | "hubStillAttached" | "deviceNetworkOffline" | "candidateNotFound" | "deviceTypeUnsupported" | "deviceAlreadyAdded" | "roomNameTaken" | "triggerOutdated" | "causeNotCleared" | "alarmAlreadyResolved" | "leakAlarmOpen" | "valveNotOpen" | "valveTestRunning" | "alreadyMember" | "memberNotActive" | "adminHandoverRequired" | "alreadyManager" | "lastManager" | "unitNameTaken" | "channelUnavailable" | "energyRuleExists" | "energyRuleDisabled" | "loadExceedsPowerLimit" | "automationLoop" | "limitExceeded" | "payloadTooLarge" | "rateLimited" | "internalError" | "deliveryFailed" | "databaseUnavailable";
        FieldError: {
            /** @description Dot-separated path, such as `actions.0.value`. */
            field: string;
            /** @enum {string} */
            code: "required" | "invalid" | "notNumber" | "notInteger" | "outOfRange" | "tooLong" | "tooFew" | "tooMany" | "invalidEmail" | "invalidPhone" | "invalidSerial" | "invalidJoinCode" | "invalidTime" | "invalidTimezone" | "unknownDevice" | "unknownRoom" | "commandUnsupported" | "commandForbidden";
            message: string;
            min?: number;
            max?: number;
        };
        /** @enum {string} */
        Language: "en" | "nb";
        User: {
            /** Format: uuid */
            id: string;
            email: string;
            /** @description Empty until the user has completed the first sign-in. */
            displayName: string;
            phone: string | null;
            language: components["schemas"]["Language"];
            preferences: components["schemas"]["NotificationPreferences"];
            /** Format: date-time */
            createdAt: string;
        };
        /** @description The push for leak and smoke cannot be turned off. */
        NotificationPreferences: {
            email: boolean;
            sms: boolean;
            motion: boolean;
            offline: boolean;
            lowBattery: boolean;
            frost: boolean;
        };
        /** @description The optional channels that this server is configured for. */
        NotificationChannels: {
            /** @description Push to a closed app. An open app always receives over its socket. */
            push: boolean;
            sms: boolean;
            alarmCentre: boolean;
        };
        HomeSummary: {
            /** Format: uuid */
            id: string;
            name: string;
            address: string;
            timezone: string;
            priceArea: components["schemas"]["PriceArea"];
            /** @description Null selects the main city of the price area. */
            coordinates: {
                latitude: number;
                longitude: number;
            } | null;
            /** Format: uuid */
            associationId: string | null;
            /** Format: uuid */
            ownerId: string;
            role: components["schemas"]["Role"];
            hub: components["schemas"]["Hub"] | null;
            openAlarmTypes: components["schemas"]["AlarmType"][];
        };
        /** @enum {string} */
        PriceArea: "NO1" | "NO2" | "NO3" | "NO4" | "NO5";
        /** @enum {string} */
        Role: "admin" | "member";
        Home: {
            /** Format: uuid */
            id: string;
            name: string;
            address: string;
            timezone: string;
            priceArea: components["schemas"]["PriceArea"];
            /** @description Null selects the main city of the price area. */
            coordinates: {
                latitude: number;
                longitude: number;
            } | null;
            /** Format: uuid */
            associationId: string | null;
            /** Format: uuid */
            ownerId: string;
        };
        HomeSnapshot: {
            home: components["schemas"]["Home"];
            role: components["schemas"]["Role"];
            hub: components["schemas"]["Hub"] | null;
            status: components["schemas"]["HomeStatus"];
            rooms: components["schemas"]["Room"][];
            devices: components["schemas"]["Device"][];
            openAlarms: components["schemas"]["Alarm"][];
            buildingAlarm: components["schemas"]["BuildingAlarm"] | null;
            /** Format: date-time */
            waterCheckRequestedAt: string | null;
            /** Format: date-time */
            serverTime: string;
        };
        Room: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            homeId: string;
            name: string;
            isFrostWarningEnabled: boolean;
        };
        Device: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            homeId: string;
            /** Format: uuid */
            roomId: string | null;
            externalId: string;
            name: string;
            vendor: string | null;
            model: string | null;
            capabilities: components["schemas"]["DeviceCapabilities"];
            /** @description Null for an unverified valve and for other types. */
            polarity: components["schemas"]["ValvePolarity"] | null;
            /** @description The last passed or failed test of a valve or a smoke detector. */
            lastTest: {
                /** Format: date-time */
                at: string;
                outcome: components["schemas"]["DeviceTestOutcome"];
                travelTimeMs: number | null;
            } | null;
            online: boolean;
            /** Format: date-time */
            lastSeen: string | null;
            battery: number | null;
            isBatteryLow: boolean | null;
            isTampered: boolean | null;
            hasFault: boolean | null;
            /** @description From any device that measures the air temperature. */
            roomTempC: number | null;
        } & components["schemas"]["TypedDeviceState"];
        RemovalImpact: {
            automations: {
                /** Format: uuid */
                id: string;
                name: string;
                willBeDisabled: boolean;
            }[];
            energyRules: {
                /** Format: uuid */
                id: string;
                deviceName: string;
            }[];
        };
        DeviceCandidate: {
            externalId: string;
            vendor: string | null;
            model: string | null;
            /** @description Its name on the device network, else the model description. */
            label: string | null;
            /** @description Most likely first. Empty when unsupported. */
            supportedTypes: components["schemas"]["DeviceType"][];
            capabilities: components["schemas"]["DeviceCapabilities"];
            /** @description It joined during the latest inclusion window. */
            isNewlyJoined: boolean;
            /** @description Types that this physical device already backs; these are not in `supportedTypes`. */
            addedTypes: components["schemas"]["DeviceType"][];
        };
        AlarmDetail: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            homeId: string;
            /**
             * Format: uuid
             * @description Null when the hub or its device network is offline.
             */
            deviceId: string | null;
            deviceName: string | null;
            roomName: string | null;
            type: components["schemas"]["AlarmType"];
            state: components["schemas"]["AlarmState"];
            /** Format: date-time */
            raisedAt: string;
            /**
             * Format: uuid
             * @description The latest trigger.
             */
            triggerId: string;
            /** Format: date-time */
            triggeredAt: string;
            /**
             * Format: date-time
             * @description When the cause cleared.
             */
            clearedAt: string | null;
            /** Format: date-time */
            silencedAt: string | null;
            /** Format: uuid */
            ackBy: string | null;
            ackByName: string | null;
            /** Format: date-time */
            acknowledgedAt: string | null;
            /** Format: date-time */
            resolvedAt: string | null;
            resolvedByName: string | null;
            note: string | null;
            forwarded: boolean;
            offlineCause: components["schemas"]["OfflineCause"] | null;
            /** @description Leak alarms only. */
            shutoff: {
                status: components["schemas"]["ShutoffStatus"];
                /** Format: date-time */
                at: string;
            } | null;
            /**
             * Format: date-time
             * @description When the next emergency contact or the alarm centre is due.
             */
            escalatesAt: string | null;
            deliveries: components["schemas"]["Delivery"][];
        };
        Delivery: {
            /** @enum {string} */
            audience: "member" | "manager" | "neighbour" | "contact" | "alarmCentre";
            /** @description Members and contacts only. */
            recipientName: string | null;
            /** @enum {string} */
            channel: "push" | "email" | "sms" | "alarmCentre";
            /** @enum {string} */
            status: "pending" | "accepted" | "failed" | "unavailable";
            /** Format: date-time */
            at: string;
        };
        HistoryItem: {
            /** @enum {string} */
            kind: "alarm";
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            at: string;
            category: components["schemas"]["HistoryCategory"];
            alarm: components["schemas"]["Alarm"];
        } | {
            /** @enum {string} */
            kind: "event";
            /** Format: uuid */
            id: string;
            /** Format: date-time */
            at: string;
            category: components["schemas"]["HistoryCategory"];
            /** Format: uuid */
            deviceId: string | null;
            deviceType: components["schemas"]["DeviceType"] | null;
            deviceName: string | null;
            roomName: string | null;
            actorName: string | null;
            details: components["schemas"]["EventDetails"];
        };
        /** @enum {string} */
        HistoryCategory: "water" | "smoke" | "door" | "motion" | "climate" | "energy" | "devices" | "home";
        EventDetails: {
            /** @enum {string} */
            code: "command";
            /** @enum {string} */
            command: "openValve" | "closeValve" | "lockDoor" | "unlockDoor" | "setPowerState" | "setLevel" | "setSetpoint" | "setChargeCurrent" | "setAutoMode" | "silenceAlarm";
            value: number | boolean | {
                [key: string]: number | boolean;
            } | null;
            source: components["schemas"]["CommandSource"];
            /** @enum {string} */
            status: "done" | "failed" | "refused";
            reason: components["schemas"]["CommandFailureReason"] | null;
            automationName: string | null;
        } | {
            /** @enum {string} */
            code: "doorOperated";
            isLocked: boolean;
        } | {
            /** @enum {string} */
            code: "valveOperated";
            /** @enum {string} */
            position: "open" | "closed";
        } | {
            /** @enum {string} */
            code: "motionArmChanged";
            isArmed: boolean;
        } | {
            /** @enum {string} */
            code: "awayChanged";
            isAway: boolean;
        } | {
            /** @enum {string} */
            code: "valveTestFinished";
            outcome: components["schemas"]["DeviceTestOutcome"];
            travelTimeMs: number | null;
        } | {
            /** @enum {string} */
            code: "automationRan";
            automationName: string;
            outcome: components["schemas"]["AutomationOutcome"];
        } | {
            /** @enum {string} */
            code: "loadLimited";
            action: components["schemas"]["LimitAction"];
            currentA: number | null;
            projectedKwh: number;
            maxKw: number | null;
        } | {
            /** @enum {string} */
            code: "deviceProblemChanged";
            /** @enum {string} */
            problem: "tamper" | "fault";
            isPresent: boolean;
        } | {
            /** @enum {string} */
            code: "memberJoined" | "memberLeft" | "memberRemoved" | "adminChanged";
            memberName: string;
        } | {
            /** @enum {string} */
            code: "associationJoined" | "associationLeft";
            associationName: string;
        } | {
            /** @enum {string} */
            code: "lockJammed" | "relockFailed" | "detectorTested" | "goodNightStarted" | "deviceAdded" | "deviceRemoved" | "hubReplaced" | "hubRemoved" | "buildingSmoke" | "waterCheckRequested";
        };
        Member: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            homeId: string;
            /**
             * Format: uuid
             * @description Null until the invitation is accepted.
             */
            userId: string | null;
            email: string;
            /** @description Null until the invitation is accepted. */
            displayName: string | null;
            role: components["schemas"]["Role"];
            /** @enum {string} */
            status: "invited" | "active";
            /** Format: date-time */
            invitedAt: string;
        };
        Invitation: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            homeId: string;
            homeName: string;
            invitedByName: string;
            /** Format: date-time */
            invitedAt: string;
        };
        EmergencyContact: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            homeId: string;
            name: string;
            phone: string;
            /** @description Contact 1 is messaged first. */
            order: number;
        };
        Association: {
            /** Format: uuid */
            id: string;
            name: string;
            joinCode: string;
            managerIds: string[];
        };
        AssociationDetail: {
            /** Format: uuid */
            id: string;
            name: string;
            joinCode: string;
            managerIds: string[];
            units: components["schemas"]["Unit"][];
            managers: components["schemas"]["Manager"][];
        };
        Unit: {
            /**
             * Format: uuid
             * @description Identifies the membership in the association, not the home.
             */
            id: string;
            name: string;
            /** @enum {string} */
            status: "ok" | "alarm" | "offline";
            /** @enum {string|null} */
            alarmType: "leak" | "smoke" | null;
        };
        Manager: {
            /** Format: uuid */
            userId: string;
            email: string;
            displayName: string;
        };
        /** @description A home's membership in an association. */
        Residency: {
            /** Format: uuid */
            associationId: string;
            associationName: string;
            unitName: string;
            /** Format: date-time */
            joinedAt: string;
        };
        /** @description A check that applies to no device of the home is omitted. */
        ProtectionCheck: {
            /** @enum {string} */
            code: "hubOnline" | "valvePresent" | "valveVerified" | "valveTestPassed" | "leakSensorPresent" | "smokeDetectorPresent" | "detectorsTested" | "devicesReporting" | "batteriesCharged" | "devicesFaultFree" | "emergencyContactPresent" | "reachableWhenAppClosed";
            isPassed: boolean;
            /** @description The devices that fail the check. */
            deviceIds: string[];
        };
        /** @description One per 15-minute interval in which a device of the room reported. */
        ClimateSample: {
            /** Format: date-time */
            at: string;
            tempC: number | null;
            co2: number | null;
            humidity: number | null;
        };
        BuildingLink: {
            valveCmd: boolean;
            silenceCmd: boolean;
            statusRead: boolean;
            lastCommand: {
                /** @enum {string} */
                command: "openValve" | "closeValve" | "lockDoor" | "unlockDoor" | "setPowerState" | "setLevel" | "setSetpoint" | "setChargeCurrent" | "setAutoMode" | "silenceAlarm";
                value: number | boolean | {
                    [key: string]: number | boolean;
                } | null;
                source: components["schemas"]["CommandSource"];
                /** @enum {string} */
                status: "done" | "failed" | "refused";
                reason: components["schemas"]["CommandFailureReason"] | null;
                /** Format: date-time */
                createdAt: string;
            } | null;
        };
        DayPrices: {
            items: components["schemas"]["HourlyPrice"][];
            /**
             * Format: date
             * @description A day in the home's timezone.
             */
            day: string;
            /** @enum {string} */
            status: "available" | "notPublished" | "missing";
            basis: components["schemas"]["PriceBasis"];
        };
        HourlyPrice: {
            area: components["schemas"]["PriceArea"];
            /** Format: date-time */
            start: string;
            /** Format: date-time */
            end: string;
            /** @description The effective price under the home's tariff; by default the spot price. */
            pricePerKwh: number;
            isCheap: boolean;
        };
        /** @description What an effective price consists of. */
        PriceBasis: {
            /** @enum {string} */
            model: "spot" | "spotWithSupport" | "fixed";
            includesGridFee: boolean;
            includesVat: boolean;
        };
        /** @description Rates are NOK without VAT. `vatPercent` applies to their sum. */
        Tariff: {
            contract: {
                /** @enum {string} */
                model: "spot";
            } | {
                /** @enum {string} */
                model: "spotWithSupport";
                thresholdPerKwh: number;
                sharePercent: number;
            } | {
                /** @enum {string} */
                model: "fixed";
                pricePerKwh: number;
            };
            gridFee: {
                dayPerKwh: number;
                nightPerKwh: number;
                nightStartHour: number;
                nightEndHour: number;
                isNightRateOnWeekends: boolean;
            } | null;
            vatPercent: number;
        };
        TariffInput: {
            contract: {
                /** @enum {string} */
                model: "spot";
            } | {
                /** @enum {string} */
                model: "spotWithSupport";
                thresholdPerKwh: number | string;
                sharePercent: number | string;
            } | {
                /** @enum {string} */
                model: "fixed";
                pricePerKwh: number | string;
            };
            gridFee: {
                dayPerKwh: number | string;
                nightPerKwh: number | string;
                nightStartHour: number;
                nightEndHour: number;
                isNightRateOnWeekends: boolean;
            } | null;
            vatPercent: number | string;
        };
        Consumption: {
            /**
             * Format: date
             * @description A day in the home's timezone.
             */
            firstDay: string;
            /**
             * Format: date
             * @description A day in the home's timezone.
             */
            lastDay: string;
            /** @description Every hour of a day; every day of a week or month. */
            buckets: components["schemas"]["ConsumptionBucket"][];
            totalKwh: number;
            totalCost: number;
            /** @description Metered hours that `totalCost` omits because they have no price. */
            unpricedHourCount: number;
            peakHour: {
                /** Format: date-time */
                hourStart: string;
                kWh: number;
            } | null;
            hasEarlierReadings: boolean;
            basis: components["schemas"]["PriceBasis"];
        };
        ConsumptionBucket: {
            /** Format: date-time */
            start: string;
            /** Format: date-time */
            end: string;
            kWh: number | null;
            /** @description For a day, the mean weighted by consumption. */
            pricePerKwh: number | null;
            cost: number | null;
            isEstimated: boolean;
        };
        EnergyRule: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            deviceId: string;
            hoursNeeded: number;
            /** @description `HH:mm` in the home's timezone. */
            deadline: string;
            enabled: boolean;
            loadKw: number;
            /** @description Priority 1 chooses its hours first and is paused last. */
            priority: number;
        };
        EnergyPlan: {
            /** @description Enabled rules in priority order. */
            loads: components["schemas"]["PlannedLoad"][];
            /** @description NOK saved against starting every load now. */
            saving: number | null;
            /**
             * Format: date-time
             * @description When a provisional plan gets its remaining prices.
             */
            updatesAt: string | null;
            suggestedOrder: {
                ruleIds: string[];
                saving: number;
            } | null;
            basis: components["schemas"]["PriceBasis"];
        };
        PlannedLoad: {
            /** Format: uuid */
            ruleId: string;
            /** Format: uuid */
            deviceId: string;
            /** @description Every clock hour that a run touches. */
            hourStarts: string[];
            runIntervals: {
                /** Format: date-time */
                start: string;
                /** Format: date-time */
                end: string;
            }[];
            /** @enum {string} */
            status: "planned" | "provisional" | "pricesMissing";
            /** Format: date-time */
            deadlineAt: string;
            /** @description Run time since the previous deadline. */
            hoursRun: number;
            shortfallHours: number;
            /** @description Run time that the load lacked at its previous deadline. Absent if none or unknown. */
            missedHours?: number;
            /** @description Higher-priority rules that occupy cheaper hours in which this load would exceed `maxKw`. */
            displacedByRuleIds: string[];
            /** Format: date-time */
            runNowUntil: string | null;
            cost: number | null;
        };
        PowerLimit: {
            maxKw: number | null;
            /** @description The month's three highest daily peak hours. */
            monthPeaks: {
                /** Format: date-time */
                hourStart: string;
                kWh: number;
            }[];
            meanPeakKwh: number | null;
            /** @description What the live limit did in the last 24 hours, newest first. */
            recentActions: {
                /** Format: date-time */
                at: string;
                deviceName: string;
                action: components["schemas"]["LimitAction"];
                currentA: number | null;
                projectedKwh: number;
            }[];
        };
        Automation: {
            /** Format: uuid */
            id: string;
            trigger: components["schemas"]["Trigger"];
            actions: components["schemas"]["DeviceAction"][];
            /** Format: uuid */
            homeId: string;
            name: string;
            enabled: boolean;
            /** @enum {string|null} */
            disabledReason: "actionsRemoved" | "triggerRemoved" | null;
            /** Format: date-time */
            lastRun: string | null;
            lastOutcome: components["schemas"]["AutomationOutcome"] | null;
        };
        AutomationInput: {
            name: string;
            enabled: boolean;
            trigger: components["schemas"]["TriggerInput"];
            actions: components["schemas"]["DeviceAction"][];
            /**
             * Format: uuid
             * @description For 24 hours, a repeated body with this key gets the first response and adds nothing.
             */
            idempotencyKey?: string;
        };
        TriggerInput: {
            /** @enum {string} */
            kind: "time";
            params: {
                time: string;
                /** @description 1 is Monday. */
                weekdays: number[];
            };
        } | {
            /** @enum {string} */
            kind: "sunset";
            params: {
                offsetMinutes: number;
            };
        } | {
            /** @enum {string} */
            kind: "motion";
            params: {
                /** Format: uuid */
                roomId: string;
            };
        } | {
            /** @enum {string} */
            kind: "doorUnlocked";
            params: {
                /**
                 * Format: uuid
                 * @description Any lock when absent.
                 */
                deviceId?: string;
            };
        } | {
            /** @enum {string} */
            kind: "priceBelow";
            params: {
                pricePerKwh: number | string;
            };
        } | {
            /** @enum {string} */
            kind: "co2Above";
            params: {
                ppm: number | string;
                /**
                 * Format: uuid
                 * @description Any room when absent.
                 */
                roomId?: string;
            };
        } | {
            /** @enum {string} */
            kind: "goodNight";
            params: Record<string, never>;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type AppToServerEvents = components['schemas']['AppToServerEvents'];
export type CommandRequest = components['schemas']['CommandRequest'];
export type DeviceCommand = components['schemas']['DeviceCommand'];
export type ServerToAppEvents = components['schemas']['ServerToAppEvents'];
export type TypedDeviceState = components['schemas']['TypedDeviceState'];
export type ValveState = components['schemas']['ValveState'];
export type LeakSensorState = components['schemas']['LeakSensorState'];
export type SmokeState = components['schemas']['SmokeState'];
export type LockState = components['schemas']['LockState'];
export type MotionState = components['schemas']['MotionState'];
export type LightState = components['schemas']['LightState'];
export type HeatingState = components['schemas']['HeatingState'];
export type WaterHeaterState = components['schemas']['WaterHeaterState'];
export type EvChargerState = components['schemas']['EvChargerState'];
export type VentilationState = components['schemas']['VentilationState'];
export type MeterReaderState = components['schemas']['MeterReaderState'];
export type AirSensorState = components['schemas']['AirSensorState'];
export type IoModuleState = components['schemas']['IoModuleState'];
export type Alarm = components['schemas']['Alarm'];
export type AlarmType = components['schemas']['AlarmType'];
export type AlarmState = components['schemas']['AlarmState'];
export type OfflineCause = components['schemas']['OfflineCause'];
export type ShutoffStatus = components['schemas']['ShutoffStatus'];
export type Hub = components['schemas']['Hub'];
export type CommandResult = components['schemas']['CommandResult'];
export type CommandFailureReason = components['schemas']['CommandFailureReason'];
export type HomeStatus = components['schemas']['HomeStatus'];
export type LivePower = components['schemas']['LivePower'];
export type HomeResource = components['schemas']['HomeResource'];
export type BuildingAlarm = components['schemas']['BuildingAlarm'];
export type ForwardedAlarm = components['schemas']['ForwardedAlarm'];
export type PushMessage = components['schemas']['PushMessage'];
export type PushTarget = components['schemas']['PushTarget'];
export type HubHandshake = components['schemas']['HubHandshake'];
export type HubToServerMessages = components['schemas']['HubToServerMessages'];
export type HubEvent = components['schemas']['HubEvent'];
export type CommandSource = components['schemas']['CommandSource'];
export type DeviceTestOutcome = components['schemas']['DeviceTestOutcome'];
export type AutomationOutcome = components['schemas']['AutomationOutcome'];
export type MeterReading = components['schemas']['MeterReading'];
export type LimitAction = components['schemas']['LimitAction'];
export type DeviceReport = components['schemas']['DeviceReport'];
export type HubRequests = components['schemas']['HubRequests'];
export type HubConfig = components['schemas']['HubConfig'];
export type HomeConfig = components['schemas']['HomeConfig'];
export type DeviceConfig = components['schemas']['DeviceConfig'];
export type DeviceType = components['schemas']['DeviceType'];
export type ValvePolarity = components['schemas']['ValvePolarity'];
export type AlarmTriggerState = components['schemas']['AlarmTriggerState'];
export type BuildingPermissions = components['schemas']['BuildingPermissions'];
export type ProtectionSettings = components['schemas']['ProtectionSettings'];
export type HubAutomation = components['schemas']['HubAutomation'];
export type Trigger = components['schemas']['Trigger'];
export type DeviceAction = components['schemas']['DeviceAction'];
export type EnergySchedule = components['schemas']['EnergySchedule'];
export type CommandOutcome = components['schemas']['CommandOutcome'];
export type PairingSession = components['schemas']['PairingSession'];
export type DiscoveredDevice = components['schemas']['DiscoveredDevice'];
export type DeviceCapabilities = components['schemas']['DeviceCapabilities'];
export type ActionResults = components['schemas']['ActionResults'];
export type HubRequestEnvelope = components['schemas']['HubRequestEnvelope'];
export type HubResponseEnvelope = components['schemas']['HubResponseEnvelope'];
export type Problem = components['schemas']['Problem'];
export type ProblemCode = components['schemas']['ProblemCode'];
export type FieldError = components['schemas']['FieldError'];
export type Language = components['schemas']['Language'];
export type User = components['schemas']['User'];
export type NotificationPreferences = components['schemas']['NotificationPreferences'];
export type NotificationChannels = components['schemas']['NotificationChannels'];
export type HomeSummary = components['schemas']['HomeSummary'];
export type PriceArea = components['schemas']['PriceArea'];
export type Role = components['schemas']['Role'];
export type Home = components['schemas']['Home'];
export type HomeSnapshot = components['schemas']['HomeSnapshot'];
export type Room = components['schemas']['Room'];
export type Device = components['schemas']['Device'];
export type RemovalImpact = components['schemas']['RemovalImpact'];
export type DeviceCandidate = components['schemas']['DeviceCandidate'];
export type AlarmDetail = components['schemas']['AlarmDetail'];
export type Delivery = components['schemas']['Delivery'];
export type HistoryItem = components['schemas']['HistoryItem'];
export type HistoryCategory = components['schemas']['HistoryCategory'];
export type EventDetails = components['schemas']['EventDetails'];
export type Member = components['schemas']['Member'];
export type Invitation = components['schemas']['Invitation'];
export type EmergencyContact = components['schemas']['EmergencyContact'];
export type Association = components['schemas']['Association'];
export type AssociationDetail = components['schemas']['AssociationDetail'];
export type Unit = components['schemas']['Unit'];
export type Manager = components['schemas']['Manager'];
export type Residency = components['schemas']['Residency'];
export type ProtectionCheck = components['schemas']['ProtectionCheck'];
export type ClimateSample = components['schemas']['ClimateSample'];
export type BuildingLink = components['schemas']['BuildingLink'];
export type DayPrices = components['schemas']['DayPrices'];
export type HourlyPrice = components['schemas']['HourlyPrice'];
export type PriceBasis = components['schemas']['PriceBasis'];
export type Tariff = components['schemas']['Tariff'];
export type TariffInput = components['schemas']['TariffInput'];
export type Consumption = components['schemas']['Consumption'];
export type ConsumptionBucket = components['schemas']['ConsumptionBucket'];
export type EnergyRule = components['schemas']['EnergyRule'];
export type EnergyPlan = components['schemas']['EnergyPlan'];
export type PlannedLoad = components['schemas']['PlannedLoad'];
export type PowerLimit = components['schemas']['PowerLimit'];
export type Automation = components['schemas']['Automation'];
export type AutomationInput = components['schemas']['AutomationInput'];
export type TriggerInput = components['schemas']['TriggerInput'];
export type $defs = Record<string, never>;
export interface operations {
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {string} */
                        status: "ok";
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    requestSignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    email: string;
                    language?: components["schemas"]["Language"];
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    verifySignInCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    email: string;
                    code: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        token: string;
                        user: components["schemas"]["User"];
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    renewSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        token: string;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    revokeSession: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getCurrentUser: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    deleteCurrentUser: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    updateCurrentUser: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    displayName?: string;
                    phone?: string | null;
                    language?: components["schemas"]["Language"];
                    preferences?: {
                        email?: boolean;
                        sms?: boolean;
                        motion?: boolean;
                        offline?: boolean;
                        lowBattery?: boolean;
                        frost?: boolean;
                    };
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["User"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    registerPushToken: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    token: string;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getNotificationChannels: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["NotificationChannels"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listHomes: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["HomeSummary"][];
                        nextCursor?: string;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createHome: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    serial: string;
                    name: string;
                    address: string;
                    priceArea: components["schemas"]["PriceArea"];
                };
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Home"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getHomeSnapshot: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HomeSnapshot"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    deleteHome: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    updateHome: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    name?: string;
                    address?: string;
                    timezone?: string;
                    priceArea?: components["schemas"]["PriceArea"];
                    coordinates?: {
                        latitude: number | string;
                        longitude: number | string;
                    } | null;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Home"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    replaceHub: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    serial: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Hub"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    removeHub: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createRoom: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    name: string;
                };
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Room"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    deleteRoom: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                roomId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    updateRoom: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                roomId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    name?: string;
                    isFrostWarningEnabled?: boolean;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Room"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getRoomRemovalImpact: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                roomId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RemovalImpact"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    startPairing: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    type: components["schemas"]["DeviceType"];
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PairingSession"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    stopPairing: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listDeviceCandidates: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["DeviceCandidate"][];
                        nextCursor?: string;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createDevice: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    externalId: string;
                    type: components["schemas"]["DeviceType"];
                    name: string;
                    /** Format: uuid */
                    roomId?: string | null;
                };
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Device"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    deleteDevice: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                deviceId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    updateDevice: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                deviceId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    name?: string;
                    /** Format: uuid */
                    roomId?: string | null;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Device"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    setValvePolarity: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                deviceId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    polarity: components["schemas"]["ValvePolarity"];
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Device"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getDeviceRemovalImpact: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                deviceId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RemovalImpact"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getAlarm: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                alarmId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AlarmDetail"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    silenceAlarm: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                alarmId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /**
                     * Format: uuid
                     * @description A newer trigger makes the request fail with `triggerOutdated`.
                     */
                    triggerId?: string;
                    note?: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Alarm"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    acknowledgeAlarm: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                alarmId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /**
                     * Format: uuid
                     * @description A newer trigger makes the request fail with `triggerOutdated`.
                     */
                    triggerId?: string;
                    note?: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Alarm"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    resolveAlarm: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                alarmId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /**
                     * Format: uuid
                     * @description A newer trigger makes the request fail with `triggerOutdated`.
                     */
                    triggerId?: string;
                    note?: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Alarm"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listHistory: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
                kind?: "alarm" | "event";
                category?: components["schemas"]["HistoryCategory"];
                /** @description The last of these values that applies. An acknowledged alarm sounds until `silencedAt` is set. */
                state?: components["schemas"]["AlarmState"];
                deviceId?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["HistoryItem"][];
                        nextCursor?: string;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listMembers: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Member"][];
                        nextCursor?: string;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    inviteMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    email: string;
                };
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Member"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    removeMember: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                memberId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    leaveHome: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    transferAdminRole: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: uuid */
                    memberId: string;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listInvitations: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Invitation"][];
                        nextCursor?: string;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    acceptInvitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                invitationId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Member"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    declineInvitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                invitationId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listContacts: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["EmergencyContact"][];
                        nextCursor?: string;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createContact: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    name: string;
                    phone: string;
                    /**
                     * Format: uuid
                     * @description For 24 hours, a repeated body with this key gets the first response and adds nothing.
                     */
                    idempotencyKey?: string;
                };
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EmergencyContact"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    deleteContact: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                contactId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    updateContact: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                contactId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    name?: string;
                    phone?: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EmergencyContact"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    reorderContacts: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    contactIds: string[];
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["EmergencyContact"][];
                        nextCursor?: string;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    sendContactTestMessage: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                contactId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listAssociations: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Association"][];
                        nextCursor?: string;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createAssociation: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    name: string;
                    /**
                     * Format: uuid
                     * @description For 24 hours, a repeated body with this key gets the first response and adds nothing.
                     */
                    idempotencyKey?: string;
                };
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Association"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getAssociation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AssociationDetail"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    deleteAssociation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listForwardedAlarms: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["ForwardedAlarm"][];
                        nextCursor?: string;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    replaceJoinCode: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Association"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    addManager: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    email: string;
                };
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Manager"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    removeManager: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    removeUnit: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                unitId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    requestWaterCheck: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    unitIds: string[];
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getResidency: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        residency: components["schemas"]["Residency"] | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    joinAssociation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    joinCode: string;
                    unitName: string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Residency"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    leaveAssociation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    silenceBuildingAlarm: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: uuid */
                    buildingAlarmId?: string;
                };
            };
        };
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    dismissWaterCheck: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listProtectionChecks: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["ProtectionCheck"][];
                        nextCursor?: string;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getProtectionSettings: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProtectionSettings"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    setProtectionSettings: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ProtectionSettings"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProtectionSettings"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    startDeviceTest: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                deviceId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    setMotionArmed: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    isArmed: boolean;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HomeStatus"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    setAway: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    isAway: boolean;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HomeStatus"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listClimateSamples: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                roomId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["ClimateSample"][];
                        nextCursor?: string;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getBuildingLink: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BuildingLink"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    setBuildingLink: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["BuildingPermissions"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BuildingLink"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listPrices: {
        parameters: {
            query?: {
                /** @description A day in the home's timezone. */
                day?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DayPrices"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getTariff: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Tariff"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    setTariff: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TariffInput"];
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Tariff"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getConsumption: {
        parameters: {
            query?: {
                period?: "day" | "week" | "month";
                /** @description Any day of the period; today by default. */
                day?: string;
            };
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Consumption"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listEnergyRules: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["EnergyRule"][];
                        nextCursor?: string;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createEnergyRule: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: uuid */
                    deviceId: string;
                    hoursNeeded: number | string;
                    deadline: string;
                    enabled: boolean;
                    loadKw?: number | string;
                };
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EnergyRule"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    deleteEnergyRule: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                ruleId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    updateEnergyRule: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                ruleId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    hoursNeeded?: number | string;
                    deadline?: string;
                    enabled?: boolean;
                    loadKw?: number | string;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EnergyRule"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    reorderEnergyRules: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    ruleIds: string[];
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["EnergyRule"][];
                        nextCursor?: string;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    startImmediateRun: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                ruleId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EnergyPlan"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    cancelImmediateRun: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                ruleId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EnergyPlan"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getEnergyPlan: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["EnergyPlan"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getPowerLimit: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PowerLimit"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    setPowerLimit: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    maxKw: (number | string) | null;
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PowerLimit"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    getLivePower: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        power: components["schemas"]["LivePower"] | null;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    listAutomations: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        items: components["schemas"]["Automation"][];
                        nextCursor?: string;
                    };
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    createAutomation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AutomationInput"];
            };
        };
        responses: {
            /** @description Success */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Automation"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    deleteAutomation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                automationId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    updateAutomation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
                automationId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    name?: string;
                    enabled?: boolean;
                    trigger?: components["schemas"]["TriggerInput"];
                    actions?: components["schemas"]["DeviceAction"][];
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Automation"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    runActions: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    actions: components["schemas"]["DeviceAction"][];
                };
            };
        };
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ActionResults"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
    runGoodNight: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Success */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ActionResults"];
                };
            };
            /** @description Error */
            default: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/problem+json": components["schemas"]["Problem"];
                };
            };
        };
    };
}
