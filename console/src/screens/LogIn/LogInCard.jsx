import Spinner from '../../components/Spinner.jsx';

export default function LogInCard({
  title,
  hint,
  submitLabel,
  isSubmitting,
  onSubmit,
  footer,
  children,
}) {
  function handleSubmit(event) {
    event.preventDefault();
    onSubmit();
  }

  return (
    <form className="log-in-card" noValidate onSubmit={handleSubmit}>
      <hgroup>
        <h2>{title}</h2>
        <p aria-live="polite">{hint}</p>
      </hgroup>
      {children}
      <button className="button" disabled={isSubmitting}>
        {isSubmitting ? <Spinner /> : submitLabel}
      </button>
      {footer}
    </form>
  );
}
