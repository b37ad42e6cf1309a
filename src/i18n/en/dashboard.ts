export const dashboard = {
  uptime: 'up {{duration}}',
  ofTotal: 'of {{total}}',
  percentUsed: '{{percent}} used',
  wakeUpSensors_one: '{{count}} can wake the phone',
  wakeUpSensors_other: '{{count}} can wake the phone',
  appCounts: '{{userCount}} user · {{systemCount}} system',
  appListIncomplete: 'some may be missing',
  cpu: {
    estimate: 'CPU use · estimate',
    unavailable: 'Sonda could not read any source of CPU use.',
    spokenChart: 'Between {{minimum}} and {{maximum}} in the last 60 seconds',
    chartStart: '60 s ago',
    chartEnd: 'now',
  },
  empty: {
    title: 'All cards are hidden',
    message: 'Choose which figures this screen shows.',
    action: 'Choose cards',
  },
} as const;
