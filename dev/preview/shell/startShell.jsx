import { useState } from "react";
import { createRoot } from "react-dom/client";
import { readOptions } from "../readOptions";
import { DeviceFrame } from "./DeviceFrame";
import "./shell.css";

const Shell = () => {
    const { deviceName, hasDemoData, textScale } = readOptions();
    const [hasSecondDevice, setHasSecondDevice] = useState(false);

    return (
        <>
            <header>
                <h1>Marginbook preview</h1>
                <button onClick={() => setHasSecondDevice(!hasSecondDevice)}>
                    {hasSecondDevice ? "Close the second device" : "Open a second device"}
                </button>
            </header>
            <main>
                <DeviceFrame
                    name={deviceName}
                    startsWithDemoData={hasDemoData}
                    initialTextScale={textScale}
                />
                {hasSecondDevice && (
                    <DeviceFrame
                        name={`${deviceName}2`}
                        startsWithDemoData={false}
                        initialTextScale={textScale}
                    />
                )}
            </main>
        </>
    );
};

/** Shows the app in phone-sized frames, with controls for what a phone's user would do. */
export const startShell = () => createRoot(document.getElementById("root")).render(<Shell />);
