import { getDeviceValue, setDeviceValue } from "../../Database/deviceStateRepository";
import { createEmitter } from "../../Domain/createEmitter";

const STATE_KEY = "reportMail";

/**
 * Holds `{serverState, cursor, failure}`. The first two, which `planReportMail` reads, are stored
 * so that they show offline. `failure` is the `{error, retryAt}` of the last automatic attempt.
 */
export const createReportMailStore = async database => {
    const changes = createEmitter();
    const stored = await getDeviceValue(database, STATE_KEY);
    let state = { serverState: null, cursor: null, ...stored, failure: null };

    const updateState = fields => {
        state = { ...state, ...fields };
        changes.emit(state);
    };

    return {
        getState: () => state,
        subscribe: changes.subscribe,
        setFailure: failure => updateState({ failure }),

        saveState: async fields => {
            const { serverState, cursor } = state;
            const nextStored = { serverState, cursor, ...fields };
            if (JSON.stringify(nextStored) !== JSON.stringify({ serverState, cursor })) {
                await setDeviceValue(database, STATE_KEY, nextStored);
                updateState(nextStored);
            }
        },
    };
};
