import { useRef, useState } from "react";
import { MAX_FONT_SCALE } from "../../../src/Config/theme";

const PHONE_SIZE = { width: 390, height: 844 };
const TABLET_SIZE = { width: 1024, height: 768 };

const Toggle = ({ label, isChecked, onChange }) => (
    <label>
        <input
            type="checkbox"
            checked={isChecked}
            onChange={event => onChange(event.target.checked)}
        />
        {label}
    </label>
);

const createDeviceUrl = (name, hasDemoData, textScale) => {
    const url = new URL(location.href);
    url.searchParams.set("frame", "off");
    url.searchParams.set("device", name);
    url.searchParams.set("data", hasDemoData ? "demo" : "empty");
    url.searchParams.set("textScale", textScale);
    return url.href;
};

export const DeviceFrame = ({ name, startsWithDemoData, initialTextScale }) => {
    const frameRef = useRef(null);
    const [hasDemoData, setHasDemoData] = useState(startsWithDemoData);
    const [isTablet, setIsTablet] = useState(false);
    const [textScale, setTextScale] = useState(initialTextScale);
    const [isOffline, setIsOffline] = useState(false);
    const [isInBackground, setIsInBackground] = useState(false);
    const deviceUrl = createDeviceUrl(name, hasDemoData, textScale);

    const getPlatform = () => frameRef.current.contentWindow.preview?.platform;
    const loadUrl = url => frameRef.current.contentWindow.location.replace(url);

    const changeNetwork = shouldBeOffline => {
        getPlatform()?.network.setOnline(!shouldBeOffline);
        setIsOffline(shouldBeOffline);
    };
    const toggleBackground = () => {
        getPlatform()?.appState.setState(isInBackground ? "active" : "background");
        setIsInBackground(!isInBackground);
    };
    const resetControls = () => {
        setIsOffline(false);
        setIsInBackground(false);
    };

    return (
        <section aria-label={`Device ${name}`}>
            <iframe
                ref={frameRef}
                title={`Device ${name}`}
                src={deviceUrl}
                inert={isInBackground}
                style={isTablet ? TABLET_SIZE : PHONE_SIZE}
                onLoad={resetControls}
            />
            <aside>
                <h2>Device {name}</h2>
                <Toggle label="Demo data" isChecked={hasDemoData} onChange={setHasDemoData} />
                <Toggle label="Tablet size" isChecked={isTablet} onChange={setIsTablet} />
                <Toggle
                    label="Large text"
                    isChecked={textScale > 1}
                    onChange={isLarge => setTextScale(isLarge ? MAX_FONT_SCALE : 1)}
                />
                <Toggle label="Airplane mode" isChecked={isOffline} onChange={changeNetwork} />
                <button onClick={toggleBackground}>
                    {isInBackground ? "Return to the app" : "Leave the app"}
                </button>
                <button onClick={() => loadUrl(deviceUrl)}>Relaunch</button>
                <button onClick={() => loadUrl(`${deviceUrl}&reset`)}>Erase device</button>
            </aside>
        </section>
    );
};
