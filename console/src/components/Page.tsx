import {useEffect, useRef, type ReactElement, type ReactNode} from 'react';

interface Props {
  title: string;
  intro?: ReactNode;
  /** Buttons or badges beside the title. */
  actions?: ReactNode;
  children?: ReactNode;
}

export function Page({title, intro, actions, children}: Props): ReactElement {
  const heading = useRef<HTMLHeadingElement>(null);
  // As after a real page load, the keyboard and a screen reader start at the top of the new page.
  useEffect(() => {
    scrollTo(0, 0);
    heading.current?.focus();
  }, []);
  return (
    <div className="stack wide">
      <title>{`${title} · Steka`}</title>
      <header className="page-head">
        <div>
          <h1 ref={heading} tabIndex={-1}>
            {title}
          </h1>
          {intro && <p className="muted">{intro}</p>}
        </div>
        {actions && <div className="row">{actions}</div>}
      </header>
      {children}
    </div>
  );
}

export function Section({
  title,
  children,
}: Pick<Props, 'title' | 'children'>): ReactElement {
  return (
    <section className="stack">
      <h2 className="ruled">{title}</h2>
      {children}
    </section>
  );
}
