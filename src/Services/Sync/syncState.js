import { getDeviceValue, setDeviceValue } from "../../Database/deviceStateRepository";

const SHARING_KEY = "sync.sharing";

/** `accountId` is the Dropbox account that this device last shared with. */
export const INITIAL_SHARING = { isEnabled: false, accountId: null, isServerDataDeleted: false };

export const loadSharing = async executor => ({
    ...INITIAL_SHARING,
    ...(await getDeviceValue(executor, SHARING_KEY)),
});

export const saveSharing = (transaction, sharing) =>
    setDeviceValue(transaction, SHARING_KEY, sharing);

const TRANSPORT_NAMES = ["server", "dropbox"];

const INITIAL_TRANSPORT_STATE = {
    cursor: null,
    /** Every change up to this `changeSequence` has reached the transport. */
    sentSequence: 0,
    lastSyncAt: null,
    /** `{table, id, reason}` of each record that the transport refused. */
    rejectedRecords: [],
    /** Identifies each pulled record or file that could not be read. */
    skippedKeys: [],
    /** The marketplace orders to join once the pull is complete. */
    splitOrderIds: [],
};

export const loadTransportState = async (executor, transportName) => ({
    ...INITIAL_TRANSPORT_STATE,
    ...(await getDeviceValue(executor, `sync.${transportName}`)),
});

export const saveTransportState = (transaction, transportName, state) =>
    setDeviceValue(transaction, `sync.${transportName}`, state);

export const resetTransportStates = async transaction => {
    for (const transportName of TRANSPORT_NAMES) {
        await saveTransportState(transaction, transportName, INITIAL_TRANSPORT_STATE);
    }
};

/** Returns the sequence up to which every change has reached at least one transport. */
export const loadSentSequence = async executor => {
    const states = await Promise.all(
        TRANSPORT_NAMES.map(transportName => loadTransportState(executor, transportName)),
    );
    return Math.max(...states.map(state => state.sentSequence));
};
