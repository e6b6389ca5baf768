import { useEffect, useState } from 'react';
import { API_BASE_URL } from '../apiBaseUrl';

const ROLE_LABELS = {
  member: 'Member',
  travelMember: 'With travel cover',
  expiredMember: 'Expired member',
  reporter: 'Price reporter',
  nonMember: 'Not a member',
};

export default function LoginControl({ preview }) {
  const [accounts, setAccounts] = useState([]);
  const staffAccount = accounts.find(({ role }) => role === 'staff');

  useEffect(() => {
    fetch(`${API_BASE_URL}/dev/accounts`)
      .then(response => response.json())
      .then(({ items }) => setAccounts(items));
  }, []);

  async function switchAccount(account) {
    await preview.signOut();
    await preview.signIn(account);
  }

  return (
    <section>
      <h2>Test login</h2>
      <div className="buttons">
        <button onClick={preview.signOut}>Guest</button>
        {accounts
          .filter(({ role }) => role in ROLE_LABELS)
          .map(account => (
            <button key={account.role} onClick={() => switchAccount(account)}>
              {ROLE_LABELS[account.role]}
            </button>
          ))}
      </div>
      {staffAccount && (
        <p>
          <a href={import.meta.env.VITE_CONSOLE_URL} target="_blank" rel="noreferrer">
            Operator console
          </a>
          : {staffAccount.email}
          <br />
          Password: {staffAccount.password}
        </p>
      )}
    </section>
  );
}
