/** The app's colours and measures, as LOOK.md gives them. */
export const STYLE = `
:root { color-scheme: light dark; --surface: #fff; --ink: #000; --soft: #666; --line: #e6e6eb;
    --edge: #d2d2d7; --action: #0070e9; --danger: #ba1a1a }
@media (prefers-color-scheme: dark) {
    :root { --surface: #151518; --ink: #fff; --soft: #8e8e93; --line: #28282a; --edge: #373739;
        --action: #0385ff; --danger: #fe4336 }
}
* { box-sizing: border-box; margin: 0 }
body { background: var(--surface); color: var(--ink); font: 17px/1.4 system-ui, sans-serif }
h1 { font-size: 24px; line-height: 1.3; overflow-wrap: anywhere }
p { color: var(--soft); font-size: 15px; overflow-wrap: anywhere }
a { color: var(--action); text-decoration: none }
a:active, button:active { opacity: .8 }
svg { width: 24px; height: 24px; flex: none; fill: none; stroke: currentColor; stroke-width: 2;
    stroke-linecap: round; stroke-linejoin: round }
.button { display: inline-flex; align-items: center; justify-content: center; gap: 8px;
    min-height: 44px; padding: 0 20px; border: 0; border-radius: 12px; background: #0070e9;
    color: #fff; font: inherit; font-weight: 500; cursor: pointer }

.album { max-width: 1440px; margin: auto }
.album header { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between;
    gap: 10px 16px; padding: 24px 16px 16px }
.grid { display: grid; grid-template-columns: repeat(3, 1fr); gap: 1px }
@media (min-width: 600px) { .grid { grid-template-columns: repeat(4, 1fr) } }
@media (min-width: 900px) { .grid { grid-template-columns: repeat(5, 1fr) } }
@media (min-width: 1200px) { .grid { grid-template-columns: repeat(6, 1fr) } }
.grid a { position: relative; display: grid; place-items: center; aspect-ratio: 1;
    background: var(--line); color: var(--soft); outline-offset: -3px }
.grid img { position: absolute; width: 100%; height: 100%; object-fit: cover }
.badge { position: absolute; right: 4px; bottom: 4px; display: flex; align-items: center; gap: 4px;
    padding: 3px 8px; border-radius: 16px; background: #0009; color: #fff; font-size: 12px;
    font-weight: 700 }
.badge svg { width: 12px; height: 12px; fill: currentColor }
.pages { display: grid; grid-template-columns: 1fr auto 1fr; align-items: center; max-width: 480px;
    margin: auto; padding: 16px 8px 32px }
.pages a { display: flex; align-items: center; min-height: 44px; padding: 0 8px }
.pages p { grid-column: 2 }
.pages [rel=next] { justify-self: end }

.notice { display: grid; align-content: center; justify-items: center; gap: 10px; max-width: 400px;
    min-height: 80vh; margin: auto; padding: 20px; text-align: center }
.notice > svg { width: 48px; height: 48px; color: var(--soft); stroke-width: 1.5 }
form { display: grid; gap: 8px; width: 100%; margin-top: 16px; text-align: left }
label { font-size: 15px; font-weight: 600 }
input { width: 100%; padding: 12px 16px; border: 1px solid var(--edge); border-radius: 8px;
    background: none; color: inherit; font: inherit }
form p { color: var(--danger) }
form button { margin-top: 8px }

.stage { position: fixed; inset: 0; background: #000; --soft: #ccc; color: #fff }
.stage > img, .stage > video { width: 100%; height: 100%; object-fit: contain }
.stage > video { padding: 64px 0 16px }
.control, .caption { position: absolute; top: 10px; border-radius: 22px; background: #0009; color: #fff }
.control { display: grid; place-items: center; left: 10px; width: 44px; height: 44px }
.control[download], .control[rel=next] { left: auto; right: 10px }
.control[rel] { top: calc(50% - 22px) }
.caption { top: 16px; left: 50%; padding: 6px 14px; transform: translateX(-50%) }
.caption[role] { top: auto; bottom: 24px; width: max-content; max-width: 90%; text-align: center }
`.replace(/\s+/g, ' ');
