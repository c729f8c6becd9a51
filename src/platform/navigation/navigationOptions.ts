import { Platform } from 'react-native';
import {
  type Options,
  OptionsModalPresentationStyle,
  OptionsModalTransitionStyle,
} from 'react-native-navigation';
import type { Presentation } from '../../app/screens';
import { colors, fonts } from '../../ui/theme';

const FADE_MS = 160;

export const DEFAULT_OPTIONS: Options = {
  topBar: { visible: false },
  window: { backgroundColor: colors.background },
  layout: { backgroundColor: colors.background, componentBackgroundColor: colors.background },
  statusBar: {
    style: 'light',
    drawBehind: true,
    backgroundColor: colors.transparent,
    visible: true,
  },
  navigationBar: { backgroundColor: colors.background },
  modalPresentationStyle: OptionsModalPresentationStyle.fullScreen,
  bottomTabs: {
    backgroundColor: colors.background,
    titleDisplayMode: 'alwaysShow',
    // The default mode preloads the tabs in a window without a scene on iOS.
    tabsAttachMode: 'onSwitchToTab',
  },
  bottomTab: {
    fontFamily: fonts.semiBold,
    iconColor: colors.textSecondary,
    textColor: colors.textSecondary,
    selectedIconColor: colors.accent,
    selectedTextColor: colors.accent,
  },
};

/** Not for tab screens: Android's tab bar would slide under the system's navigation bar. */
const EDGE_TO_EDGE: Options = {
  navigationBar: { drawBehind: true, backgroundColor: colors.transparent },
};

export const PRESENTATION_OPTIONS: Record<Presentation, Options> = {
  tab: {},
  push: { ...EDGE_TO_EDGE, bottomTabs: { visible: false } },
  modal: EDGE_TO_EDGE,
  sheet: {
    ...EDGE_TO_EDGE,
    layout: { backgroundColor: colors.transparent, componentBackgroundColor: colors.transparent },
    modalPresentationStyle:
      Platform.OS === 'ios'
        ? OptionsModalPresentationStyle.overFullScreen
        : OptionsModalPresentationStyle.overCurrentContext,
    modalTransitionStyle: OptionsModalTransitionStyle.crossDissolve,
    animations: Platform.select({
      android: {
        showModal: { alpha: { from: 0, to: 1, duration: FADE_MS } },
        dismissModal: { alpha: { from: 1, to: 0, duration: FADE_MS } },
      },
    }),
  },
  landscape: {
    ...EDGE_TO_EDGE,
    // Android reads only the first entry, and iOS only the second.
    layout: { orientation: ['sensorLandscape', 'landscape'] },
    statusBar: { visible: false },
  },
};
