import { SUGGESTION_READERS } from '@retail-merchant/core/purchasing';
import type { HomeSummary } from '@retail-merchant/core/reports';
import { countOf } from '@retail-merchant/core/text';
import { router, type Href } from 'expo-router';
import Boxes from 'lucide-react-native/icons/boxes';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import FileUp from 'lucide-react-native/icons/file-up';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useAnswer, useCan, useFormat, useStore } from '@/data';
import {
  Button,
  Column,
  CountTile,
  Headline,
  Heading,
  ListRow,
  Loaded,
  Page,
  Row,
  Screen,
  Section,
  Text,
  type IconShape,
  type Tone,
} from '@/ui';
import { AlertPermissionBanner } from '../notifications';

export function HomeScreen() {
  const format = useFormat();
  const summary = useAnswer('home.summary', {});
  const { salesTodayCents = null, salesTodayCount = null } = summary.data ?? {};
  const band = salesTodayCents !== null && (
    <Headline
      label="Sales today"
      value={format.money(salesTodayCents)}
      note={countOf(salesTodayCount ?? 0, 'order')}
      onPress={() => router.push('/reports')}
    />
  );
  return (
    <Screen title={useStore().name} band={band}>
      <Loaded from={summary}>{(figures) => <Dashboard {...figures} />}</Loaded>
    </Screen>
  );
}

function Dashboard({ orders, lowStock, openReturns, unreadChats, recounts, salesToReview, hasProducts }: HomeSummary) {
  const can = useCan();
  const seesSuggestions = can(SUGGESTION_READERS);
  const suggestions = useAnswer('suggestions.count', {}, { enabled: seesSuggestions });
  const toReorder = seesSuggestions ? (suggestions.data?.toReorder ?? '–') : null;
  return (
    <Page>
      {!hasProducts && can('catalog') && <FirstProduct />}
      {hasProducts && orders?.completed === 0 && can('orders') && <FirstSale />}
      <Tiles
        title="Orders"
        tiles={[
          { label: 'Pending', count: orders?.pending, icon: Clock, href: '/orders?status=pending', tone: 'accent' },
          { label: 'Completed', count: orders?.completed, icon: CircleCheck, href: '/orders?status=completed' },
          { label: 'Canceled', count: orders?.canceled, icon: CircleX, href: '/orders?status=canceled' },
        ]}
      />
      <Tiles
        title="Stock"
        tiles={[
          { label: 'Low stock', count: lowStock, icon: TrendingDown, href: '/products?show=low', tone: 'warning' },
          { label: 'To reorder', count: toReorder, icon: Lightbulb, href: '/suggestions', tone: 'warning' },
        ]}
      />
      <Tiles
        title="Customers"
        tiles={[
          { label: 'Open returns', count: openReturns, icon: Undo2, href: '/returns', tone: 'warning' },
          { label: 'Unread chats', count: unreadChats, icon: MessageCircle, href: '/chat', tone: 'accent' },
        ]}
      />
      {hasProducts && (can('stock') || can('catalog')) && (
        <Section title="Shortcuts" rows>
          {can('stock') && <ListRow icon={Boxes} title="Stock adjust" onPress={() => router.push('/stock')} />}
          {!!recounts && (
            <ListRow
              icon={ClipboardList}
              title={`Recount ${countOf(recounts, 'item')}`}
              onPress={() => router.push('/stock/recount')}
            />
          )}
          {can('catalog') && <ListRow icon={Plus} title="Add product" onPress={() => router.push('/product/new')} />}
        </Section>
      )}
      {!!salesToReview && (
        <Section rows>
          <ListRow
            icon={ClipboardList}
            title={`Review ${countOf(salesToReview, 'sale')}`}
            subtitle="They came late, or were priced otherwise"
            onPress={() => router.push('/review')}
          />
        </Section>
      )}
      <AlertPermissionBanner />
    </Page>
  );
}

interface HomeTile {
  label: string;
  /** A dash while it loads, and missing for a member who may not open the list. */
  count: number | '–' | null | undefined;
  icon: IconShape;
  href: Href;
  /** Its colour while the count is above zero. */
  tone?: Tone;
}

function Tiles({ title, tiles }: { title: string; tiles: HomeTile[] }) {
  const format = useFormat();
  const shown = tiles.flatMap(({ count, href, tone, ...tile }) =>
    count !== null && count !== undefined ? (
      <CountTile
        key={tile.label}
        {...tile}
        count={count === '–' ? count : format.count(count)}
        tone={Number(count) > 0 ? tone : undefined}
        onPress={() => router.navigate(href)}
      />
    ) : (
      []
    ),
  );
  if (shown.length === 0) return null;
  return (
    <Column gap={2}>
      <Heading>{title}</Heading>
      <Row gap={2} align="stretch" wrap>
        {shown}
      </Row>
    </Column>
  );
}

function FirstProduct() {
  return (
    <Section>
      <Column gap={1}>
        <Text type="title">Stock your shelves</Text>
        <Text ink="muted">A name and a price are enough to start selling.</Text>
      </Column>
      <Column gap={2}>
        <Button label="Add your first product" icon={Plus} onPress={() => router.push('/product/new')} />
        <Button label="Import CSV" kind="secondary" icon={FileUp} onPress={() => router.push('/import')} />
      </Column>
    </Section>
  );
}

function FirstSale() {
  return (
    <Section>
      <Column gap={1}>
        <Text type="title">Ready to sell</Text>
        <Text ink="muted">Tap an item, then Cash or Card. Stock and reports follow by themselves.</Text>
      </Column>
      <Button label="Make your first sale" icon={ShoppingBasket} onPress={() => router.navigate('/sell')} />
    </Section>
  );
}
