import {listSections} from './panelSections.js';

const REFRESH_INTERVAL_MS = 700;

const frame = document.querySelector('iframe');
const panel = document.querySelector('aside');

const relaunch = () => frame.contentWindow.location.reload();

const callServer = async (name, ...parameters) => {
  const response = await fetch(`/mock-server/controls/${name}`, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify(parameters),
  });
  return (await response.json()).result;
};

const createElement = (tagName, properties, children = []) => {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
};

const createButton = ({label, isPressed, run}) =>
  createElement('button', {
    textContent: label,
    ariaPressed: isPressed ?? null,
    onclick: async () => {
      await run();
      renderPanel();
    },
  });

let renderedState = null;
let renderedPlatform = null;

const renderPanel = async () => {
  const {platform} = frame.contentWindow;
  if (!platform) {
    return;
  }
  const sections = listSections({
    platform,
    status: await callServer('getStatus'),
    biometricType: await platform.biometrics.getType(),
    callServer,
    relaunch,
  });
  // Replacing a button between its mousedown and its mouseup would lose the click.
  if (
    JSON.stringify(sections) !== renderedState ||
    platform !== renderedPlatform
  ) {
    renderedState = JSON.stringify(sections);
    renderedPlatform = platform;
    panel.replaceChildren(
      ...Object.entries(sections)
        .filter(([, buttons]) => buttons.length > 0)
        .map(([title, buttons]) =>
          createElement('section', {}, [
            createElement('h2', {textContent: title}),
            ...buttons.map(createButton),
          ]),
        ),
    );
  }
};

setInterval(renderPanel, REFRESH_INTERVAL_MS);
new EventSource('/changes').onmessage = relaunch;
