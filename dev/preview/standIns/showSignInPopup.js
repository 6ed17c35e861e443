const CLOSE_POLL_INTERVAL_MS = 250;

export const OAUTH_REDIRECT_URL = `${location.origin}/oauth-redirect.html`;

/** Resolves to the URL that the redirect page reports, or to `null` when the popup is closed. */
export const showSignInPopup = authorizationUrl =>
    new Promise((resolve, reject) => {
        const popup = window.open(authorizationUrl, "_blank", "popup,width=420,height=640");
        if (popup === null) {
            reject(new Error("The browser blocked the sign-in popup"));
            return;
        }

        const finish = redirectedUrl => {
            clearInterval(timer);
            window.removeEventListener("message", handleMessage);
            popup.close();
            resolve(redirectedUrl);
        };
        const handleMessage = ({ source, origin, data }) => {
            if (source === popup && origin === location.origin) {
                finish(data);
            }
        };
        const timer = setInterval(() => popup.closed && finish(null), CLOSE_POLL_INTERVAL_MS);
        window.addEventListener("message", handleMessage);
    });
