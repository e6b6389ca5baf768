import { getActionFromState, getStateFromPath } from '@react-navigation/native';
import { DEEP_LINK_PREFIX } from '../config/constants';
import { DETAIL_SCREENS } from './stacks/detailScreens';
import { TABS } from './tabs';

/** A linked detail screen opens on top of Overview. */
function createLinkConfig() {
  const screens = Object.fromEntries(
    TABS.map(tab => [
      tab.name,
      { initialRouteName: tab.screenName, screens: { [tab.screenName]: tab.path } },
    ]),
  );
  for (const { name, path } of DETAIL_SCREENS.filter(screen => screen.path)) {
    screens.OverviewTab.screens[name] = path;
  }
  return { screens };
}

const LINK_CONFIG = createLinkConfig();

/** The navigation state for a `wegwart://` link, or undefined for any other URL. Its query string is ignored. */
export function getLinkState(url) {
  if (!url?.startsWith(DEEP_LINK_PREFIX)) {
    return undefined;
  }
  const [path] = url.slice(DEEP_LINK_PREFIX.length).split('?');
  try {
    return getStateFromPath(path, LINK_CONFIG);
  } catch (error) {
    if (error instanceof URIError) {
      return undefined;
    }
    throw error;
  }
}

export function getLinkAction(url) {
  const state = getLinkState(url);
  return state && getActionFromState(state, LINK_CONFIG);
}
