import { Platform } from 'react-native';

import { androidLiveActivity } from './androidLiveActivity';
import { iosLiveActivity } from './iosLiveActivity';

export const nativeLiveActivity = Platform.OS === 'ios' ? iosLiveActivity : androidLiveActivity;
