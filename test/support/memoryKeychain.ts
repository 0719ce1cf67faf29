export const ACCESSIBLE = {};
export const keychain = {entries: new Map(), isBroken: false};

export const getGenericPassword = async ({service}) => keychain.entries.get(service) ?? false;

export const setGenericPassword = async (_, password, {service}) =>
  !keychain.isBroken && keychain.entries.set(service, {password});
