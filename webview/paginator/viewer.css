html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#scroller {
  position: fixed;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
  overflow: auto;
  overflow-y: scroll;
  overflow-anchor: none;
  touch-action: pan-x pan-y;
  outline-offset: -2px;
  scrollbar-width: thin;
  scrollbar-color: #9ca3af transparent;
}
#frame {
  box-sizing: content-box;
  margin: 0 auto;
  padding: 12px 12px 60px;
  overflow: hidden;
}
#frame > div {
  position: absolute;
  transform-origin: 0 0;
}
#frame {
  position: relative;
}
#frame .page {
  margin-bottom: 20px;
  box-shadow: 0 2px 10px rgba(0, 0, 0, 0.22);
}
#frame a {
  pointer-events: none;
}
.backstage {
  position: fixed;
  top: 0;
  left: 0;
  width: 0;
  height: 0;
  overflow: hidden;
  visibility: hidden;
}
