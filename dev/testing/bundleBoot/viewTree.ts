import { createStub } from './stub';

export const WINDOW = { x: 0, y: 0, width: 390, height: 844 };

const ROW_HEIGHT = 80;

const listDescendants = node => node.children.flatMap(child => [child, ...listDescendants(child)]);

const getText = node => node.props.text ?? node.children.map(getText).join('');

/** Stands in for Fabric. It holds the committed views and lays each out at the window's size. */
export class ViewTree {
  root = { children: [] };
  laidOutTags = new Set();

  uiManager = createStub({
    unstable_DefaultEventPriority: 0,
    unstable_DiscreteEventPriority: 1,
    unstable_ContinuousEventPriority: 2,
    unstable_IdleEventPriority: 3,
    unstable_getCurrentEventPriority: () => 0,
    registerEventHandler: handler => (this.dispatchEvent = handler),
    createNode: (tag, type, _rootTag, props, fiber) => ({
      tag,
      type,
      props: { ...props },
      fiber,
      children: [],
    }),
    cloneNodeWithNewChildren: node => ({ ...node, children: [] }),
    cloneNodeWithNewProps: (node, props) => ({ ...node, props: { ...node.props, ...props } }),
    cloneNodeWithNewChildrenAndProps: (node, props) => ({
      ...node,
      props: { ...node.props, ...props },
      children: [],
    }),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (children, child) => children.push(child),
    completeRoot: (_rootTag, children) => {
      this.root = { children };
      setTimeout(() => this.reportLayouts());
    },
  });

  /** The native module behind the measuring methods of a view's ref. */
  domModule = createStub({
    getBoundingClientRect: () => [0, 0, WINDOW.width, WINDOW.height],
    getChildNodes: () => [],
    linkRootNode: () => ({}),
    // FlashList positions its rows absolutely, and mounts as many as fit its viewport.
    measureLayout: ({ props }, _ancestor, _onFailure, onSuccess) =>
      onSuccess(0, 0, WINDOW.width, props.position === 'absolute' ? ROW_HEIGHT : WINDOW.height),
  });

  get views() {
    return listDescendants(this.root);
  }

  listTexts() {
    return this.views.filter(view => view.type === 'RCTText').map(getText);
  }

  /** Finds the last view of `role`, which is on the topmost screen, that shows `text`. */
  findControl(role, text) {
    return this.views.findLast(
      view =>
        view.props.role === role && listDescendants(view).some(child => child.props.text === text),
    );
  }

  findTextInput(label) {
    return this.views.findLast(
      view => view.type.includes('TextInput') && view.props.accessibilityLabel === label,
    );
  }

  emit(view, eventName, payload = {}) {
    this.dispatchEvent(view.fiber, eventName, { target: view.tag, ...payload });
  }

  reportLayouts() {
    for (const view of this.views) {
      if (this.laidOutTags.has(view.tag)) continue;
      this.laidOutTags.add(view.tag);
      if (view.props.onLayout) this.emit(view, 'topLayout', { layout: WINDOW });
      if (view.type === 'RNCSafeAreaProvider') {
        const insets = { top: 47, right: 0, bottom: 34, left: 0 };
        this.emit(view, 'topInsetsChange', { insets, frame: WINDOW });
      }
    }
  }
}
