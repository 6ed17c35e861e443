import escapeHtml from "escape-html";
import { TEST_ACCOUNTS } from "./cloudConfig";

const STYLE = `
    * { box-sizing: border-box }
    body { margin: 0; padding: 24px 16px; background: #f3f6fa; color: #14202e;
        font: 15px/1.45 system-ui, sans-serif }
    main { max-width: 380px; margin: auto; padding: 24px; border-radius: 16px; background: #fff;
        box-shadow: 0 2px 12px #14202e1a }
    h1 { margin: 12px 0 4px; font-size: 22px }
    p, small { margin: 0; color: #5a6878 }
    form { display: grid; gap: 8px; margin-top: 20px }
    button, input { min-height: 48px; padding: 8px 14px; border: 1px solid #c9d3df;
        border-radius: 12px; background: #fff; color: inherit; font: inherit }
    button { cursor: pointer; font-weight: 600 }
    button:hover { border-color: var(--brand) }
    small { display: block; font-weight: 400 }
    .badge { padding: 4px 10px; border-radius: 99px; background: #fff2dc; color: #8f5200;
        font-size: 12px; font-weight: 600 }
    .account { text-align: left }
    .primary { border: 0; background: var(--brand); color: #fff }
    .cancel { border: 0; color: var(--brand) }`;

const renderAccountButton = ({ name, email }) =>
    `<button class="account" name="email" value="${email}">${name}<small>${email}</small></button>`;

/** The forms have no action, so they post to the page's own URL with its OAuth parameters. */
export const renderSignInPage = ({ title, color, scopes }) => `<!doctype html>
<html lang="en" style="--brand: ${color}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Sign in to ${title}</title>
<style>${STYLE}</style>
<main>
    <span class="badge">Test server</span>
    <h1>Sign in to ${title}</h1>
    <p>Choose the account that Marginbook may keep its files in.</p>
    <form method="post">${TEST_ACCOUNTS.map(renderAccountButton).join("")}</form>
    <form method="post">
        <label for="email">Another account</label>
        <input id="email" name="email" type="email" placeholder="name@example.com" required>
        <button class="primary">Allow</button>
    </form>
    <form method="post"><button class="cancel">Cancel</button></form>
    <small>Requested scopes: ${escapeHtml(scopes.join(", "))}</small>
</main>
</html>`;
