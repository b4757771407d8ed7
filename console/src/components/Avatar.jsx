export default function Avatar({ name }) {
  const initials = name
    .split(' ')
    .slice(0, 2)
    .map(word => [...word][0]);
  return (
    <span className="avatar" aria-hidden="true">
      {initials.join('').toUpperCase()}
    </span>
  );
}
