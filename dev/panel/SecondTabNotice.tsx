import type { ReactElement } from 'react';

export function SecondTabNotice(): ReactElement {
  return (
    <div className="launcher" role="alert">
      <h1>Trackfold is open in another tab</h1>
      <p>Only one tab can use its database. Close the other tab, and the app starts here.</p>
    </div>
  );
}
