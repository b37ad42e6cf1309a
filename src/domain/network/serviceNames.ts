// Product and protocol names, which are the same in every language.
const NAMES_BY_SERVICE = new Map([
  ['_airplay._tcp', 'AirPlay'],
  ['_androidtvremote2._tcp', 'Android TV Remote'],
  ['_companion-link._tcp', 'Apple Continuity'],
  ['_googlecast._tcp', 'Google Cast'],
  ['_hap._tcp', 'HomeKit'],
  ['_http._tcp', 'HTTP'],
  ['_https._tcp', 'HTTPS'],
  ['_ipp._tcp', 'IPP'],
  ['_ipps._tcp', 'IPP'],
  ['_matter._tcp', 'Matter'],
  ['_pdl-datastream._tcp', 'JetDirect'],
  ['_printer._tcp', 'LPD'],
  ['_raop._tcp', 'AirPlay'],
  ['_rfb._tcp', 'VNC'],
  ['_rtsp._tcp', 'RTSP'],
  ['_sftp-ssh._tcp', 'SFTP'],
  ['_smb._tcp', 'SMB'],
  ['_sonos._tcp', 'Sonos'],
  ['_spotify-connect._tcp', 'Spotify Connect'],
  ['_ssh._tcp', 'SSH'],
  ['_uscan._tcp', 'eSCL'],
  ['netbios', 'NetBIOS'],
  ['upnp:MediaRenderer', 'DLNA'],
  ['upnp:MediaServer', 'DLNA'],
]);

function getServiceName(service: string): string {
  const fallbackName = service.startsWith('upnp') ? 'UPnP' : service;
  return NAMES_BY_SERVICE.get(service) ?? fallbackName;
}

export function listServiceNames(services: readonly string[]): string[] {
  return Array.from(new Set(services.map(getServiceName)));
}
