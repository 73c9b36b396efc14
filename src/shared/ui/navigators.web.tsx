import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

/**
 * A browser has no native stack, and the app draws its own headers and tab bar. So these use React
 * Navigation's routers without its views, which were a fifth of the script that start-up waits for.
 */

type Options = Parameters<typeof useNavigationBuilder>[1];

type PileProps = {
  routes: { key: string }[];
  top: { key: string } | undefined;
  descriptors: Record<string, { render: () => ReactNode }>;
};

/** `web/page.css` hides the covered screens, in a way that keeps their layout for their return. */
const Pile = ({ routes, top, descriptors }: PileProps) => (
  <div className="screens">
    {routes.map(({ key }) => (
      <div key={key} className="screen" aria-hidden={key !== top?.key}>
        {descriptors[key]?.render()}
      </div>
    ))}
  </div>
);

function StackNavigator(options: Options) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, options);
  return (
    <NavigationContent>
      <Pile routes={state.routes} top={state.routes[state.index]} descriptors={descriptors} />
    </NavigationContent>
  );
}

function TabNavigator({ tabBar, ...options }: Options & { tabBar: (props: object) => ReactNode }) {
  const { NavigationContent, ...bar } = useNavigationBuilder(TabRouter, options);
  const { routes, index } = bar.state;
  // A tab is drawn when it is first opened.
  const [opened, setOpened] = useState([index]);
  if (!opened.includes(index)) setOpened([...opened, index]);
  return (
    <NavigationContent>
      <Pile
        routes={routes.filter((_, at) => opened.includes(at))}
        top={routes[index]}
        descriptors={bar.descriptors}
      />
      {tabBar(bar)}
    </NavigationContent>
  );
}

export const createStack = createNavigatorFactory(StackNavigator);
export const createTabs = createNavigatorFactory(TabNavigator);
