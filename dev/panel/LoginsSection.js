import { useState } from 'react';
import { signIn, signOut, useSessionStore } from '../../src/store/sessionStore';
import logins from '../logins.json';

export default function LoginsSection() {
  const [errorCode, setErrorCode] = useState(null);

  async function switchAccount({ username, password }) {
    setErrorCode(null);
    if (useSessionStore.getState().user) {
      await signOut();
    }
    await signIn({ identifier: username, password }).catch(error =>
      setErrorCode(error.code),
    );
  }

  return (
    <section>
      <h2>Demo logins</h2>
      <div className="row">
        {logins.map(login => (
          <button key={login.username} onClick={() => switchAccount(login)}>
            {login.username}
          </button>
        ))}
      </div>
      {errorCode && <p>Sign-in was refused: {errorCode}</p>}
      <p>
        Password: <code>{logins[0].password}</code> ·{' '}
        <a href="?phone=2" target="_blank">
          Open a second phone
        </a>
      </p>
    </section>
  );
}
