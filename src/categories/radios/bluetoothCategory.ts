import type { Bluetooth, BtDevice } from '../../domain/bluetooth/bluetooth';
import { isDenied } from '../../domain/facts';
import { getOwnValue } from '../../domain/getOwnValue';
import {
  type LastSeenUpdate,
  recordLastSeenTimes,
} from '../../store/bluetoothLastSeen';
import type {
  CategoryDefinition,
  CategoryNotice,
  CategorySection,
  Localization,
} from '../CategoryDefinition';
import { createRow } from '../rows';
import {
  createBooleanValue,
  createNumberValue,
  createTextValue,
} from '../values';
import { createDeviceRow } from './bluetoothDeviceRow';

interface BluetoothData extends Bluetooth {
  lastSeen: LastSeenUpdate;
}

function listDevices({ devices }: Bluetooth): BtDevice[] {
  return Array.isArray(devices) ? devices : [];
}

function listNotices(
  { status, devices, lastSeen }: BluetoothData,
  { t }: Localization,
): CategoryNotice[] {
  const notices: CategoryNotice[] = [];
  if (status === 'off') {
    notices.push({
      kind: 'settings',
      title: t('radios:bluetoothOff'),
      message: t('radios:bluetooth.offMessage'),
      page: 'bluetooth',
    });
  }
  if (isDenied(devices)) {
    notices.push({
      kind: 'permission',
      message: t('radios:bluetooth.permission'),
      permissions: ['android.permission.BLUETOOTH_CONNECT'],
    });
  } else if (devices?.length === 0) {
    notices.push({
      kind: 'settings',
      message: t('radios:bluetooth.noDevices'),
      page: 'bluetooth',
    });
  }
  if (!lastSeen.isSaved) {
    notices.push({
      kind: 'info',
      icon: 'triangle-exclamation',
      message: t('radios:bluetooth.saveFailed'),
    });
  }
  return notices;
}

function createTagScanSection({ t }: Localization): CategorySection {
  return {
    title: t('radios:tags.title'),
    rows: [
      {
        kind: 'item',
        label: t('radios:bluetooth.scanForTags'),
        description: t('radios:bluetooth.scanForTagsDescription'),
        keywords: 'airtag smarttag tile chipolo pebblebee tracker',
        icon: 'tower-broadcast',
        link: { route: 'TagsNearby' },
        isAction: true,
      },
    ],
  };
}

function createDeviceSections(
  data: BluetoothData,
  localization: Localization,
): CategorySection[] {
  const devices = listDevices(data);
  const createRowWithLastSeen = (device: BtDevice) =>
    createDeviceRow(
      device,
      getOwnValue(data.lastSeen.times, device.address),
      localization,
    );
  return [
    {
      title: localization.t('radios:bluetooth.connected'),
      isLive: true,
      rows: devices
        .filter(device => device.connected)
        .map(createRowWithLastSeen),
    },
    {
      title: localization.t('radios:bluetooth.paired'),
      rows: devices
        .filter(device => !device.connected)
        .map(createRowWithLastSeen),
    },
  ];
}

function createAdapterSection(
  { status, hasLowEnergy, devices }: Bluetooth,
  { t }: Localization,
): CategorySection {
  const deviceCount = Array.isArray(devices) ? devices.length : devices;
  return {
    title: t('radios:details'),
    rows: [
      createRow(
        t('radios:status'),
        createTextValue(status && t(`radios:bluetooth.statuses.${status}`)),
      ),
      createRow(
        t('radios:bluetooth.hasLowEnergy'),
        createBooleanValue(hasLowEnergy),
        { keywords: 'ble' },
      ),
      createRow(
        t('radios:bluetooth.deviceCount'),
        createNumberValue(deviceCount),
        {
          note: t('radios:bluetooth.lastSeenNote'),
        },
      ),
    ],
  };
}

export const bluetoothCategory: CategoryDefinition<BluetoothData> = {
  id: 'bluetooth',
  icon: 'bluetooth-b',
  titleKey: 'radios:bluetooth.title',
  isLive: true,
  async readData(probe, storage) {
    const bluetooth = await probe.getBluetooth();
    const connectedAddresses = listDevices(bluetooth)
      .filter(device => device.connected)
      .map(device => device.address);
    const lastSeen = recordLastSeenTimes(
      storage,
      connectedAddresses,
      Date.now(),
    );
    return { ...bluetooth, lastSeen };
  },
  describeData(data, localization) {
    const { t } = localization;
    const headline =
      data.status && t(`radios:bluetooth.statuses.${data.status}`);
    const count = listDevices(data).filter(device => device.connected).length;
    const badges =
      count > 0 ? [t('radios:bluetooth.connectedCount', { count })] : [];
    return {
      summary: headline && [headline, ...badges].join(' · '),
      hero: { label: t('radios:status'), headline, badges },
      notices: listNotices(data, localization),
      sections: [
        ...(data.status === 'noAdapter'
          ? []
          : [createTagScanSection(localization)]),
        ...createDeviceSections(data, localization),
        createAdapterSection(data, localization),
      ],
    };
  },
};
