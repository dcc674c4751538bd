import type { ReactElement } from 'react';
import type { WidgetRoute } from '../../src/domain/widgetSnapshot';

export function Badge({ route }: { route: WidgetRoute }): ReactElement {
  const style = { background: route.color, color: route.textColor };
  return (
    <span className="badge" style={style}>
      {route.badge}
    </span>
  );
}
