import { useEffect, useRef } from 'react';
import { useAsyncAction } from '../utils/useAsyncAction.js';
import ErrorBanner from './ErrorBanner.jsx';

/** Loads a page when pressed or scrolled into view. Its key must be the page's cursor. */
export default function LoadMoreButton({ label, loadPage }) {
  const buttonRef = useRef(null);
  const { runAction, isRunning, error } = useAsyncAction(loadPage);

  useEffect(() => {
    const observer = new IntersectionObserver(([entry]) => {
      if (entry.isIntersecting) {
        observer.disconnect();
        entry.target.click();
      }
    });
    observer.observe(buttonRef.current);
    return () => observer.disconnect();
  }, []);

  return (
    <>
      <ErrorBanner error={error} />
      <button
        ref={buttonRef}
        type="button"
        className="text-button load-more"
        disabled={isRunning}
        onClick={() => runAction()}
      >
        {label}
      </button>
    </>
  );
}
