/** captionParts are the texts of the line below the message. */
export default function Bubble({ sender, body, image, captionParts }) {
  return (
    <article className="bubble" data-sender={sender}>
      {image}
      {body && <p dir="auto">{body}</p>}
      <footer className="caption">{captionParts.join(' · ')}</footer>
    </article>
  );
}
