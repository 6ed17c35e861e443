import { createObservable } from "./createObservable";

/** Control: `setState(state)`. */
export const createAppState = () => {
    const { getValue, setValue, subscribe } = createObservable("active");
    return { getState: getValue, setState: setValue, subscribe };
};
