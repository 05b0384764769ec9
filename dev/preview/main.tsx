import '@fontsource-variable/inter';
import { createRoot } from 'react-dom/client';
import './preview.css';

const MIN_FRAME_WINDOW_WIDTH = 760;

// The frame embeds this page again at phone width, so the app's window size and color scheme are a phone's.
async function createRootElement(): Promise<React.JSX.Element> {
  if (window.innerWidth >= MIN_FRAME_WINDOW_WIDTH) {
    const { PhoneFrame } = await import('./frame/PhoneFrame');
    return <PhoneFrame />;
  }
  const { bootDevice } = await import('./bootDevice');
  return bootDevice();
}

createRoot(document.getElementById('root')!).render(await createRootElement());
