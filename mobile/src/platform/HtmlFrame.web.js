const STYLE = { flex: 1, width: '100%', border: 0 };

export function HtmlFrame({ html, label }) {
  // A new frame for each page, as changing a frame's content adds to the browser's history.
  return <iframe key={html} title={label} sandbox="" srcDoc={html} style={STYLE} />;
}
