import type { IconGlyph } from './iconGlyphs';
import type { SimulatedApp } from './simulatedApp';
import { SYSTEM_APPS } from './systemApps';
import { createUserApp, USER_APPS } from './userApps';

const BRANDS =
  'Ágil Amber Brisa Cedar Delta Ember Fjord Garnet Harbor Índigo Juniper Kite Lumen Maple Nimbus Ópalo Pico Quartz Ripple Sierra Tundra Umbra Vega Willow Zephyr'.split(
    ' ',
  );

const PRODUCTS: [name: string, glyph: IconGlyph, grantedPermissions: string][] =
  [
    ['Bank', 'card', 'USE_BIOMETRIC NFC'],
    ['Camera', 'camera', 'CAMERA READ_MEDIA_IMAGES'],
    ['Chat', 'chat', 'READ_CONTACTS RECORD_AUDIO'],
    ['Fitness', 'heart', 'ACTIVITY_RECOGNITION BODY_SENSORS'],
    ['Mail', 'mail', 'READ_CONTACTS GET_ACCOUNTS'],
    ['Maps', 'pin', 'ACCESS_COARSE_LOCATION ACCESS_FINE_LOCATION'],
    ['Music', 'music', 'READ_MEDIA_AUDIO BLUETOOTH_CONNECT'],
    ['Planner', 'calendar', 'READ_CALENDAR WRITE_CALENDAR'],
    ['Quest', 'gamepad', 'MODIFY_AUDIO_SETTINGS'],
    ['Shop', 'bag', 'USE_BIOMETRIC'],
    ['Weather', 'sun', 'ACCESS_COARSE_LOCATION'],
  ];

function generateUserApp(appIndex: number): SimulatedApp {
  const brand = BRANDS[appIndex % BRANDS.length]!;
  const [product, glyph, permissions] = PRODUCTS[appIndex % PRODUCTS.length]!;
  const edition = 1 + Math.floor(appIndex / (BRANDS.length * PRODUCTS.length));
  const packageName = `com.example.studio${appIndex}.${product.toLowerCase()}`;
  return createUserApp([
    packageName,
    edition === 1 ? `${brand} ${product}` : `${brand} ${product} ${edition}`,
    glyph,
    `${permissions} POST_NOTIFICATIONS ACCESS_WIFI_STATE FOREGROUND_SERVICE_DATA_SYNC ${packageName}.DYNAMIC_RECEIVER_NOT_EXPORTED_PERMISSION`,
    'READ_PHONE_STATE READ_MEDIA_VIDEO READ_EXTERNAL_STORAGE SYSTEM_ALERT_WINDOW',
  ]);
}

/**
 * Returns the stock apps, padded with generated user apps to `appCount`.
 * Use it as `phone.apps.setState({ apps: generateApps(10_000) })`.
 */
export function generateApps(appCount: number): SimulatedApp[] {
  const stockApps = [...SYSTEM_APPS, ...USER_APPS];
  const generatedApps = Array.from(
    { length: appCount - stockApps.length },
    (_, appIndex) => generateUserApp(appIndex),
  );
  return [...stockApps, ...generatedApps];
}
