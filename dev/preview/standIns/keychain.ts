export const ACCESSIBLE = {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly'};

interface Options {
  service: string;
}

/** The demo leaves its seeded people's keys beside the preview, so any of them can sign in here. */
async function seededEntry(service: string): Promise<string | undefined> {
  const response = await fetch('/seeded-keychain.json');
  return response.ok ? (await response.json())[service] : undefined;
}

export async function getGenericPassword({service}: Options) {
  const password = localStorage.getItem(`keychain/${service}`) ?? (await seededEntry(service));
  return password ? {password} : false;
}

export async function setGenericPassword(_: string, password: string, {service}: Options) {
  localStorage.setItem(`keychain/${service}`, password);
  return {service};
}

export async function resetGenericPassword({service}: Options) {
  localStorage.removeItem(`keychain/${service}`);
}
