import { useId } from 'react';
import { translateError } from '../../i18n/index.js';

export default function LogInField({ label, error, onChange, ...inputProps }) {
  const errorId = useId();
  return (
    <div className="log-in-field">
      <label>
        {label}
        <input
          autoFocus
          aria-invalid={Boolean(error)}
          aria-describedby={errorId}
          onChange={event => onChange(event.target.value)}
          {...inputProps}
        />
      </label>
      <p id={errorId} role="alert">
        {error && translateError(error)}
      </p>
    </div>
  );
}
