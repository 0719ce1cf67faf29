import logins from '../logins.json';

const template = document.querySelector('template')!;

['therapist', 'patient', 'family'].forEach((role, index) => {
  const {name, email} = logins.find(login => login.role === role)!;
  const figure = document.importNode(template.content, true);
  const frame = figure.querySelector('iframe')!;
  const ownCamera = figure.querySelector('input')!;
  const load = () => {
    const url = new URL('/app/', location.href);
    url.port = String(Number(location.port) + 1 + index);
    url.search = String(
      new URLSearchParams({as: email, camera: ownCamera.checked ? 'real' : 'drawn'}),
    );
    frame.src = url.href;
  };
  figure.querySelector('strong')!.textContent = frame.title = `${name}, ${role}`;
  ownCamera.addEventListener('change', load);
  load();
  document.querySelector('main')!.append(figure);
});
