import Icon from './Icon.jsx';

export default function EmptyState({ icon, title, text, children }) {
  return (
    <div className="empty-state">
      <Icon path={icon} />
      <h2>{title}</h2>
      <p>{text}</p>
      {children}
    </div>
  );
}
