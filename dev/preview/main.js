const MAX_PHONE_WIDTH = 500;

const isFramed =
    window.innerWidth > MAX_PHONE_WIDTH &&
    new URLSearchParams(location.search).get("frame") !== "off";

if (isFramed) {
    const { startShell } = await import("./shell/startShell");
    startShell();
} else {
    const { startDevice } = await import("./startDevice");
    await startDevice();
}
