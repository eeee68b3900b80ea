/**
 * Linked style sheets are not loaded. This stands in for what those of the commonest shop themes hide:
 * Shopify's Dawn and Debut print the price, its badges and the title in every state, and show one.
 */
export const THEME_STYLESHEET = `
.price--on-sale .price__regular:has(~ .price__sale),
.price:not(.price--on-sale) .price__regular ~ .price__sale,
.price:not(.price--on-sale) :is(.price__badge-sale, .price__badge--sale),
.price:not(.price--sold-out) :is(.price__badge-sold-out, .price__badge--sold-out),
.price--sold-out :is(.price__badge-sale, .price__badge--sale),
.product__title > h1 + a.product__title,
.cart-notification-wrapper > .cart-notification:not(.active),
cart-drawer.drawer:not(.active) { display: none }
`;
