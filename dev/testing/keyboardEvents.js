import { act } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

/** Sends a native keyboard event whose end position has its top edge at `screenY`. */
export const emitKeyboardEvent = (name, screenY) =>
    act(() => DeviceEventEmitter.emit(name, { endCoordinates: { screenY } }));
