import '@expo/metro-runtime';
import { Platform } from 'react-native';

import { registerApp } from '@/registerApp';

import type * as BrowserModule from './browserServices';
import type * as PhoneModule from './phoneServices';

/* eslint-disable @typescript-eslint/no-require-imports -- A browser must not evaluate the device adapters. */
const services =
  Platform.OS === 'web'
    ? (require('./browserServices') as typeof BrowserModule).createBrowserServices()
    : (require('./phoneServices') as typeof PhoneModule).createPhoneServices();

registerApp(services);
