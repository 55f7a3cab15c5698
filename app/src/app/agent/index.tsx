export { BoardScreen as default } from '../../agent/board/board-screen.tsx';
