import { useState } from 'react';
import { scanCode } from '../fakes/ScannerView';

export default function ScannerSection() {
  const [text, setText] = useState('KBL-000001');
  const [isCameraClosed, setIsCameraClosed] = useState(false);

  function submitCode(event) {
    event.preventDefault();
    setIsCameraClosed(!scanCode(text));
  }

  return (
    <section>
      <h2>Camera</h2>
      <form className="row" onSubmit={submitCode}>
        <input
          type="text"
          aria-label="QR content"
          value={text}
          onChange={event => setText(event.target.value)}
        />
        <button>Show to camera</button>
      </form>
      {isCameraClosed && <p>Open a scanner in the app first.</p>}
    </section>
  );
}
