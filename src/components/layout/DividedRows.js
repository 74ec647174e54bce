import { Children, Fragment } from 'react';
import { View } from 'react-native';
import Divider from './Divider';

/** Draws a divider between each two children. */
export default function DividedRows({ children }) {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}
