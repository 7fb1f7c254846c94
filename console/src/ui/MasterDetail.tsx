import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { EmptyState, LoadMoreButton, QueryView } from './QueryView';

interface MasterDetailProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  emptyText: string;
  noSelectionText?: string;
  renderLink: (item: Item) => ReactNode;
  detail: ReactNode;
}

/** A paged list of links, with the selected item beside it. */
export function MasterDetail<Item>(props: MasterDetailProps<Item>) {
  return (
    <QueryView query={props.query}>
      {(items) =>
        items.length === 0 && !props.detail ? (
          <EmptyState>{props.emptyText}</EmptyState>
        ) : (
          <div className="master-detail">
            <div className="master-list">
              {items.length === 0 && <p className="meta">{props.emptyText}</p>}
              {items.map(props.renderLink)}
              <LoadMoreButton query={props.query} />
            </div>
            {props.detail || <EmptyState>{props.noSelectionText}</EmptyState>}
          </div>
        )
      }
    </QueryView>
  );
}
