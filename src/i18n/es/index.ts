import account from './account.json';
import actions from './actions.json';
import ads from './ads.json';
import backup from './backup.json';
import common from './common.json';
import deck from './deck.json';
import layoutEditor from './layoutEditor.json';
import layouts from './layouts.json';
import macros from './macros.json';
import pairing from './pairing.json';
import plugins from './plugins.json';
import results from './results.json';
import settings from './settings.json';
import themes from './themes.json';
import voice from './voice.json';
import widgets from './widgets.json';

export default {
  account,
  actions,
  ads,
  backup,
  common,
  deck,
  layoutEditor,
  layouts,
  macros,
  pairing,
  plugins,
  results,
  settings,
  themes,
  voice,
  widgets,
};
