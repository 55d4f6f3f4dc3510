import {createRoot} from 'react-dom/client';
import '../global.css';
import {App} from '../src/App';
import {Panel} from './Panel';
import './preview.css';
import {loadSample, services} from './previewServices';

async function start() {
  if (new URLSearchParams(location.search).has('sample')) {
    await loadSample();
    // Without the flag, a reload keeps what was changed since.
    history.replaceState(null, '', location.pathname);
  }
  createRoot(document.getElementById('root')!).render(
    <>
      <main className="phone">
        <App services={services} />
      </main>
      <Panel />
    </>,
  );
}

start();
