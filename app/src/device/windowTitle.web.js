/** Puts the title on the tab, with no icon. Returns what undoes that. */
export function showWindowTitle(title) {
  const icon = document.querySelector('link[rel=icon]');
  const before = { href: icon.href, title: document.title };
  document.title = title;
  icon.href = 'data:,';
  return () => {
    document.title = before.title;
    icon.href = before.href;
  };
}
