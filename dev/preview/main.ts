const MIN_DESK_WIDTH = 820;

const root = document.getElementById('root') as HTMLElement;

if (window.top === window && window.innerWidth >= MIN_DESK_WIDTH) {
  // The app runs in a frame so that its window has a phone's dimensions.
  const frame = Object.assign(document.createElement('iframe'), {
    title: 'Wardiya',
    src: window.location.href,
  });
  root.className = 'desk';
  root.append(
    frame,
    Object.assign(document.createElement('aside'), { id: 'panel' }),
  );
} else {
  // The shims must run before any library of the app is evaluated.
  await import('./browser-shims');
  const { startPreview } = await import('./preview');
  startPreview(root, window.parent.document.getElementById('panel'));
}

export {};
